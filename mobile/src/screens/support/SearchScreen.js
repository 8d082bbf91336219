import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from './jobs/InvoiceRow';
import { RequestCard } from '../../components/cards/RequestCard';
import { Avatar } from '../../components/common/Avatar';
import { Banner } from '../../components/common/Banner';
import { CardRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { EmptyState, QueryView } from '../../components/common/States';
import { SearchInput } from '../../components/forms/SearchInput';
import { useSearchQuery } from '../../queries/search';
import { joinParts } from '../../utils/formatters';

const MIN_QUERY_LENGTH = 2;

function MatchSections({ results, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderers = {
    owners: (owner) => (
      <CardRow
        key={owner.id}
        leading={<Avatar name={owner.name} />}
        title={owner.name}
        subtitle={owner.email}
        onPress={() => navigation.navigate('OwnerOverview', { ownerId: owner.id })}
      />
    ),
    properties: (property) => (
      <CardRow
        key={property.id}
        icon="home"
        title={property.name}
        subtitle={joinParts(property.ownerName, property.address)}
        onPress={() => navigation.navigate('OwnerOverview', { ownerId: property.ownerId })}
      />
    ),
    requests: (request) => (
      <RequestCard
        key={request.id}
        request={request}
        onPress={() => navigation.navigate('StaffRequest', { requestId: request.id })}
      />
    ),
    invoices: (invoice) => <InvoiceRow key={invoice.id} invoice={invoice} />,
  };
  const types = Object.keys(renderers).filter((type) => results[type].length > 0);
  if (types.length === 0) {
    const message = t('support.search.noMatch.message', { searchText });
    return <EmptyState icon="search" title={t('support.search.noMatch.title')} message={message} />;
  }
  return (
    <>
      {results.isTruncated && <Banner message={t('support.search.truncated')} />}
      {types.map((type) => (
        <Section key={type} title={t(`support.records.${type}`)}>
          {results[type].map(renderers[type])}
        </Section>
      ))}
    </>
  );
}

function SearchResults({ searchText }) {
  return (
    <QueryView query={useSearchQuery(searchText)}>
      {(results) => <MatchSections results={results} searchText={searchText} />}
    </QueryView>
  );
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('support.search.title')}>
      <SearchInput
        autoFocus
        placeholder={t('support.search.placeholder')}
        onSearch={setSearchText}
      />
      {searchText.length >= MIN_QUERY_LENGTH ? (
        <SearchResults searchText={searchText} />
      ) : (
        <EmptyState
          icon="search"
          title={t('support.search.prompt.title')}
          message={t('support.search.prompt.message')}
        />
      )}
    </Screen>
  );
}
