import { StyleSheet, TextInput, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { useInputStyle } from '../../ui/field';
import { SearchIcon, XIcon } from '../../ui/icons';
import { layout } from '../../ui/layout';
import { largestScale } from '../../ui/text';
import { radius, space, TOUCH, useTheme } from '../../ui/theme';

const styles = StyleSheet.create({
  lens: { position: 'absolute', left: space.l, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
const PILL = { minHeight: 48, paddingLeft: TOUCH, borderRadius: radius.pill };

export function SearchField({ value, onChange }: { value: string; onChange: (query: string) => void }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <View style={layout.row}>
      <TextInput
        role="searchbox"
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCorrect={false}
        maxFontSizeMultiplier={largestScale('body')}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[
          layout.fill,
          useInputStyle(null),
          PILL,
          { borderColor: colors.line },
          value !== '' && { paddingRight: TOUCH },
        ]}
      />
      <View style={styles.lens}>
        <SearchIcon size={20} color={colors.muted} />
      </View>
      {value !== '' && (
        <IconButton
          icon={XIcon}
          size={20}
          label={t('library.clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}
