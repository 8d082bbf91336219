import { useTranslation } from 'react-i18next';

import { FieldChanges } from './FieldChanges';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { CardList } from '../../../components/common/Card';
import { Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { Headline } from '../../../components/common/Section';
import { useFormatters } from '../../../context/LocaleContext';
import { joinParts } from '../../../utils/formatters';

const COUNT_APPEARANCES = {
  createdCount: { tone: 'success', icon: 'add' },
  updatedCount: { tone: 'warning', icon: 'pencil' },
  unchangedCount: { tone: 'neutral', icon: 'checkmark' },
};

export function countChanges(preview) {
  return preview.createdCount + preview.updatedCount;
}

function ImportProblems({ problems, fileName }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline
        title={t('operator.import.problemsTitle')}
        message={t('operator.import.problemsMessage', { fileName })}
      />
      <CardList>
        {problems.map(({ row, message }) => (
          <ListRow
            key={row}
            icon="alert-circle"
            tone="error"
            title={row ? t('operator.import.row', { row }) : t('operator.import.wholeFile')}
            subtitle={message}
          />
        ))}
      </CardList>
    </>
  );
}

export function ImportPreview({ preview, fileName }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  if (preview.problems.length > 0)
    return <ImportProblems problems={preview.problems} fileName={fileName} />;
  const hiddenCount = countChanges(preview) - preview.items.length;
  const state = countChanges(preview) > 0 ? 'ready' : 'unchanged';
  return (
    <>
      <Headline
        title={t(`operator.import.${state}Title`)}
        message={t(`operator.import.${state}Message`, { fileName })}
      />
      <Row wrap gap="sm">
        {Object.entries(COUNT_APPEARANCES).map(([name, appearance]) => (
          <Badge
            key={name}
            {...appearance}
            label={t(`operator.import.${name}`, { number: preview[name] })}
          />
        ))}
      </Row>
      {preview.ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          message={t('operator.import.ignored', { columns: preview.ignoredColumns.join(', ') })}
        />
      )}
      {preview.items.length > 0 && (
        <CardList>
          {preview.items.map((item) => (
            <ListRow
              key={item.code}
              {...COUNT_APPEARANCES[item.isNew ? 'createdCount' : 'updatedCount']}
              title={item.label}
              subtitle={joinParts(item.code, item.isNew && formatCents(item.unitCents))}
            >
              <FieldChanges changes={item.changes} />
            </ListRow>
          ))}
        </CardList>
      )}
      {hiddenCount > 0 && (
        <AppText variant="caption">{t('operator.import.more', { number: hiddenCount })}</AppText>
      )}
    </>
  );
}
