import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PriceItemPicker } from './quote/PriceItemPicker';
import { QuoteLines } from './quote/QuoteLines';
import { AmountRow } from '../../components/cards/QuoteCard';
import { RequestCard } from '../../components/cards/RequestCard';
import { ChatButton } from '../../components/chat/ChatButton';
import { StatusChip } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { EmptyState } from '../../components/common/States';
import { useAction } from '../../components/common/useAction';
import { SearchInput } from '../../components/forms/SearchInput';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFormatters } from '../../context/LocaleContext';
import { useCatalogueQuery } from '../../queries/catalogue';
import { useQuotableItemsQuery, useSendQuoteMutation } from '../../queries/quoteEditor';
import { useRequestQuery } from '../../queries/requests';

/** Prices `lines` from the current `items`. A line whose item was deactivated is left out. */
function priceLines(lines, items) {
  return lines.flatMap(({ code, qty }) => {
    const item = items.find((candidate) => candidate.code === code);
    return item && qty > 0 ? [{ ...item, qty }] : [];
  });
}

function QuoteEditor({ navigation, request, items, calloutCents }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const [editedLines, setEditedLines] = useState(null);
  const [searchText, setSearchText] = useState('');
  // The search input is remounted, and so cleared, by a new key.
  const [additionCount, setAdditionCount] = useState(0);
  const lines = priceLines(editedLines ?? request.quote?.lines ?? [], items);
  const totalCents = lines.reduce((sum, line) => sum + line.qty * line.unitCents, calloutCents);
  const isQuotable = request.allowedActions.includes('send_quote');
  const { mutateAsync } = useSendQuoteMutation(request.id);

  async function sendQuote() {
    await mutateAsync({ lines: lines.map(({ code, qty }) => ({ code, qty })) });
    navigation.goBack();
  }

  function addItem({ code }) {
    setEditedLines([...lines, { code, qty: 1 }]);
    setSearchText('');
    setAdditionCount(additionCount + 1);
  }

  function changeQuantity(code, qty) {
    setEditedLines(lines.map((line) => (line.code === code ? { code, qty } : line)));
  }

  const send = useAction(sendQuote, { successMessage: t('support.quote.sent') });
  const isDirty = isQuotable && editedLines !== null && lines.length > 0;
  useDiscardGuard({ isDirty, isSubmitting: send.isLoading });
  const lineList = (
    <QuoteLines lines={lines} calloutCents={calloutCents} onQuantityChange={changeQuantity} />
  );
  return (
    <Screen
      title={t('support.quote.title')}
      headerAction={<ChatButton threadId={request.threadId} />}
      footer={
        <>
          <AmountRow isTotal label={t('support.quote.total')} cents={totalCents} />
          <Button
            icon="paper-plane"
            label={t(lines.length > 0 ? 'support.quote.send' : 'support.quote.addFirst')}
            disabled={lines.length === 0 || !isQuotable}
            {...send}
          />
        </>
      }
    >
      {!isQuotable && <Banner tone="warning" message={t('errors.invalid_state')} />}
      {request.status === 'quoted' && !send.isLoading && (
        <Banner
          message={t('support.quote.replaces', { amount: formatCents(request.quote.totalCents) })}
        />
      )}
      <RequestCard
        request={request}
        onPress={() => navigation.navigate('StaffRequest', { requestId: request.id })}
      >
        <StatusChip kind="urgency" status={request.urgency} />
      </RequestCard>
      <SearchInput
        key={additionCount}
        placeholder={t('support.quote.search')}
        onSearch={setSearchText}
      />
      {searchText === '' && lineList}
      <PriceItemPicker
        items={items.filter((item) => !lines.some((line) => line.code === item.code))}
        category={request.category}
        searchText={searchText}
        onAdd={addItem}
      />
      {searchText !== '' && lineList}
    </Screen>
  );
}

export function QuoteEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queries = [
    useRequestQuery(route.params.requestId),
    useQuotableItemsQuery(),
    useCatalogueQuery(),
  ];
  const [request, items, catalogue] = queries.map((query) => query.data);
  const title = t('support.quote.title');
  const unloadedQuery = queries.find((query) => query.data === undefined);
  if (unloadedQuery) return <Screen title={title} query={unloadedQuery} />;
  const { calloutCents } = catalogue;
  if (items.length > 0 && calloutCents !== null) {
    return <QuoteEditor key={request.id} {...{ navigation, request, items, calloutCents }} />;
  }
  return (
    <Screen title={title}>
      <EmptyState
        icon="pricetags"
        title={t('support.quote.noPrices.title')}
        message={t('support.quote.noPrices.message')}
        actionLabel={t('support.quote.noPrices.action')}
        onAction={() => navigation.navigate('PriceList')}
      />
    </Screen>
  );
}
