import { StyleSheet } from 'react-native';
import { AVATAR_COLORS } from '@daily-play/domain/family';
import { useLanguage } from '../../i18n/language';
import { Field } from '../../ui/field';
import { CheckIcon } from '../../ui/icons';
import { layout, Row } from '../../ui/layout';
import { TOUCH, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export const COLOURS = Object.keys(AVATAR_COLORS) as (keyof typeof AVATAR_COLORS)[];

const styles = StyleSheet.create({ swatch: { width: TOUCH, borderRadius: TOUCH, borderWidth: 2 } });

export function ColourPicker({ value, onChange }: { value: string; onChange: (colour: string) => void }) {
  const { t } = useLanguage();
  const { colors, avatarInk } = useTheme();
  return (
    <Field label={t('child.colour')}>
      <Row role="radiogroup" aria-label={t('child.colour')} apart style={{ gap: 0 }}>
        {COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-checked={colour === value}
            aria-label={t(`child.colours.${colour}`)}
            onPress={() => onChange(colour)}
            style={[
              layout.centre,
              styles.swatch,
              {
                backgroundColor: AVATAR_COLORS[colour],
                borderColor: colour === value ? colors.accent : colors.line,
              },
            ]}
          >
            {colour === value && <CheckIcon size={20} strokeWidth={3} color={avatarInk} />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}
