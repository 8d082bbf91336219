import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useFormatters } from '../../../context/LocaleContext';
import { joinParts } from '../../../utils/formatters';
import { containsSearchText } from '../../../utils/search';

const MAX_LISTED_ITEM_COUNT = 20;

function ItemSection({ title, items, onAdd }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  if (items.length === 0) return null;
  const hiddenCount = items.length - MAX_LISTED_ITEM_COUNT;
  return (
    <Section title={title}>
      <CardList>
        {items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => (
          <ListRow
            key={item.code}
            title={item.label}
            subtitle={joinParts(formatCents(item.unitCents), item.code)}
            trailing={<IconTile icon="add" />}
            onPress={() => onAdd(item)}
          />
        ))}
      </CardList>
      {hiddenCount > 0 && (
        <AppText variant="caption">{t('support.quote.moreItems', { hiddenCount })}</AppText>
      )}
    </Section>
  );
}

/** The `items` of `category` and then the rest, or those that match `searchText`. */
export function PriceItemPicker({ items, category, searchText, onAdd }) {
  const { t } = useTranslation();
  if (searchText) {
    const matches = items.filter((item) =>
      containsSearchText(`${item.label} ${item.code}`, searchText),
    );
    return matches.length > 0 ? (
      <ItemSection title={t('support.quote.matches')} items={matches} onAdd={onAdd} />
    ) : (
      <AppText color="textSecondary">{t('support.quote.noMatch', { searchText })}</AppText>
    );
  }
  return (
    <>
      <ItemSection
        title={t(`common.categories.${category}`)}
        items={items.filter((item) => item.category === category)}
        onAdd={onAdd}
      />
      <ItemSection
        title={t('support.quote.otherItems')}
        items={items.filter((item) => item.category !== category)}
        onAdd={onAdd}
      />
    </>
  );
}
