import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';
import { useChild, useFamily } from '../../data/family';
import { useAction } from '../../data/use-action';
import { useRefreshAll } from '../../data/use-refresh-all';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { RefreshCwIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ChildSwitcher } from '../children/child-switcher';

/** A tab that is about the selected child. The button does what pulling down does, for those who cannot pull. */
export function TabScreen({
  title,
  above,
  children,
}: {
  title: string;
  above?: string;
  children: ReactNode;
}) {
  const { t } = useLanguage();
  const { run: refresh, isBusy } = useAction(useRefreshAll());
  const page = useRef<ScrollView>(null);
  const subject = useChild().id + useFamily().today;
  const shown = useRef(subject);
  // Another child's page, or another day's, starts at its top. Scrolling at launch would only force an early layout.
  useEffect(() => {
    if (shown.current !== subject) page.current?.scrollTo({ y: 0, animated: false });
    shown.current = subject;
  }, [subject]);

  return (
    <Screen
      inTabs
      page={{ ref: page, refreshControl: <RefreshControl refreshing={isBusy} onRefresh={refresh} /> }}
    >
      <Column>
        {above !== undefined && (
          <Text kind="small" color="muted">
            {above}
          </Text>
        )}
        <Row gap="s" apart wrap>
          <Text kind="display" heading={1}>
            {title}
          </Text>
          <ChildSwitcher />
        </Row>
      </Column>
      {children}
      <TextButton
        color="muted"
        icon={RefreshCwIcon}
        label={t('common.refresh')}
        aria-busy={isBusy}
        onPress={refresh}
      />
    </Screen>
  );
}
