import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChild, useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { Awaiting } from '../../ui/awaiting';
import { Button } from '../../ui/button';
import { SearchIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Message } from '../../ui/message';
import { Frame, Page } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ActivityList } from './activity-list';
import { FilterBar } from './filter-bar';
import { applyFilters, indexLibrary, search, type Filters } from './filters';
import { SearchField } from './search-field';
import { useLibrary } from './use-library';

const styles = StyleSheet.create({
  header: { padding: space.page, paddingBottom: space.s },
  count: { flexShrink: 0, paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.s },
});

export function LibraryScreen() {
  const { t } = useLanguage();
  const { tier } = useFamily();
  const { id, age } = useChild();
  const { library, resource } = useLibrary();
  const favourites = useResource(resources.progress(id)).data?.favourites;
  const [filters, setFilters] = useState<Filters>({ fits: true });
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  const index = useMemo(() => indexLibrary(library?.activities ?? [], tier), [library, tier]);
  const filtered = useMemo(
    () => applyFilters(index, filters, age.months, favourites),
    [index, filters, age.months, favourites],
  );
  const activities = useMemo(() => search(filtered, query), [filtered, query]);

  return (
    <Frame inTabs>
      <Column gap="s" style={styles.header}>
        <Text kind="display" heading={1}>
          {t('tabs.library')}
        </Text>
        <SearchField value={typed} onChange={setTyped} />
      </Column>
      <FilterBar filters={filters} onChange={setFilters} />
      {library && (
        <Text kind="small" color="muted" role="status" style={styles.count}>
          {t('library.count', { count: activities.length })}
        </Text>
      )}
      {activities.length > 0 ? (
        <ActivityList activities={activities} selection={JSON.stringify([query, filters, id])} />
      ) : (
        <Page>
          {library ? (
            <Message icon={SearchIcon} title={t('library.empty')} body={t('library.emptyBody')}>
              {Object.values(filters).some(Boolean) && (
                <Button label={t('library.clearFilters')} onPress={() => setFilters({})} />
              )}
            </Message>
          ) : (
            <Awaiting resource={resource} />
          )}
        </Page>
      )}
    </Frame>
  );
}
