import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Area } from '@daily-play/domain/areas';
import { Column, layout, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';

const styles = StyleSheet.create({
  list: { marginVertical: space.xs },
  step: { alignItems: 'flex-start' },
  number: { minWidth: 30, minHeight: 30, borderRadius: 30 },
  text: { paddingTop: 3 },
});

export function Steps({ area, children }: { area: Area; children: ReactNode[] }) {
  const { ground, ink } = useTheme().area(area);
  return (
    <Column role="list" gap="m" style={styles.list}>
      {children.map((step, index) => (
        <Row key={index} role="listitem" accessible style={styles.step}>
          <View style={[layout.centre, styles.number, { backgroundColor: ground }]}>
            <Text kind="label" style={{ color: ink }}>
              {index + 1}
            </Text>
          </View>
          <Column fill style={styles.text}>
            {step}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
