import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildCategoryOptions } from './options';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/Chips';
import { Row } from '../../../components/common/Layout';
import { CardRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { SearchInput } from '../../../components/forms/SearchInput';
import { useFormatters } from '../../../context/LocaleContext';
import { useShareDownloadMutation } from '../../../queries/files';
import { usePriceItemsQuery } from '../../../queries/priceItems';
import { PRICE_LIST_DOWNLOAD } from '../../../services/priceItems';
import { CATEGORY_APPEARANCES } from '../../../styles/appearances';
import { joinParts } from '../../../utils/formatters';

function PriceItemRow({ item, onPress }) {
  const { t, i18n } = useTranslation();
  const { formatCents } = useFormatters();
  return (
    <CardRow
      icon={CATEGORY_APPEARANCES[item.category].icon}
      tone={item.active ? CATEGORY_APPEARANCES[item.category].tone : 'neutral'}
      title={item.labels[i18n.language] ?? item.label}
      subtitle={joinParts(item.code, t('operator.prices.vat', { rate: item.vatRate }))}
      badge={<AppText variant="row">{formatCents(item.unitCents)}</AppText>}
      onPress={onPress}
    >
      {!item.active && <Badge tone="neutral" icon="pause" label={t('operator.prices.inactive')} />}
      {item.active && item.usage && (
        <Badge icon="link" label={t(`operator.usages.${item.usage}`)} />
      )}
    </CardRow>
  );
}

function PriceListTools({ navigation }) {
  const { t } = useTranslation();
  const shareDownload = useShareDownloadMutation();
  const exportAction = useAction(() => shareDownload.mutateAsync(PRICE_LIST_DOWNLOAD));
  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.tool };
  return (
    <>
      <CardRow
        icon="car"
        title={t('operator.fixedPrices.title')}
        subtitle={t('operator.fixedPrices.hint')}
        onPress={() => navigation.navigate('FixedPrices')}
      />
      <Row wrap gap="sm">
        <Button
          {...buttonProps}
          icon="download-outline"
          label={t('operator.import.title')}
          onPress={() => navigation.navigate('PriceImport')}
        />
        <Button
          {...buttonProps}
          icon="share-outline"
          label={t('operator.prices.export')}
          {...exportAction}
        />
      </Row>
    </>
  );
}

export function PriceListScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState(null);
  const emptyKey = search || category ? 'noMatch' : 'empty';
  return (
    <ListScreen
      title={t('operator.titles.PriceList')}
      query={usePriceItemsQuery({ search, category })}
      listHeader={
        <>
          <PriceListTools navigation={navigation} />
          <SearchInput placeholder={t('operator.prices.search')} onSearch={setSearch} />
          <ChipGroup
            isScrollable
            options={[{ value: null, label: t('common.all') }, ...buildCategoryOptions(t)]}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      renderItem={(item) => (
        <PriceItemRow
          item={item}
          onPress={() => navigation.navigate('PriceItemForm', { itemId: item.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="pricetags"
          title={t(`operator.prices.${emptyKey}Title`)}
          message={t(`operator.prices.${emptyKey}Message`)}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('operator.prices.add')}
          onPress={() => navigation.navigate('PriceItemForm', { category })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
