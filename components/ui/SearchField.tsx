import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

const DEBOUNCE_DELAY_MS = 250;

export type SearchFieldProps = { label: string; query: string; onSearch: (query: string) => void };

/** Keeps the typed text to itself and reports it after a pause, so typing re-renders no list. */
export function SearchField({ label, query, onSearch }: SearchFieldProps) {
  const { colors } = useTheme();
  const [pendingText, setPendingText] = useState<string | null>(null);
  const text = pendingText ?? query;

  const submitLater = useDebouncedCallback((nextQuery: string) => {
    onSearch(nextQuery);
    setPendingText(null);
  }, DEBOUNCE_DELAY_MS);

  function changeText(nextText: string) {
    setPendingText(nextText);
    submitLater(nextText);
  }

  function clearText() {
    changeText('');
    submitLater.flush();
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surfaceContainer, borderColor: colors.outlineVariant },
      ]}
    >
      <Icon name="search" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      {text !== '' && <IconButton icon="close" label="Clear search" onPress={clearText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TYPOGRAPHY.bodyMedium.fontSize,
  },
});
