import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from 'app/components/Icon';
import { IconButton } from 'app/components/IconButton';
import type { ClipFilter } from 'app/domain/clipList';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';
import { textVariants } from 'app/theme/typography';

import { StarToggle } from './StarToggle';

interface ClipSearchBarProps {
  filter: ClipFilter;
  onChange: (filter: ClipFilter) => void;
}

export function ClipSearchBar({ filter, onChange }: ClipSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { query = '', isStarredOnly = false } = filter;
  return (
    <View style={styles.bar}>
      <View style={sharedStyles.fill}>
        <TextInput
          role="searchbox"
          aria-label={t('clips.search.label')}
          placeholder={t('clips.search.label')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          value={query}
          onChangeText={(text) => onChange({ ...filter, query: text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.control, styles.input, query !== '' && styles.inputWithClearButton]}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" size={17} color={isFocused ? 'accent' : 'textMuted'} />
        </View>
        {query !== '' && (
          <IconButton
            icon="x"
            iconSize={18}
            label={t('clips.search.clear')}
            onPress={() => onChange({ ...filter, query: '' })}
            style={styles.clearButton}
          />
        )}
      </View>
      <StarToggle
        label={t('clips.search.starredOnly')}
        isChecked={isStarredOnly}
        iconSize={18}
        onPress={() => onChange({ ...filter, isStarredOnly: !isStarredOnly })}
        style={[styles.control, isStarredOnly && styles.selectedControl]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8 },
  control: { borderRadius: layout.controlRadius, backgroundColor: colors.surface },
  selectedControl: { backgroundColor: colors.surfaceSelected },
  input: {
    minHeight: layout.minTouchSize,
    paddingVertical: 8,
    paddingLeft: 41,
    paddingRight: layout.gap,
    color: colors.text,
    fontSize: textVariants.body.fontSize,
  },
  inputWithClearButton: { paddingRight: layout.minTouchSize },
  searchIcon: { ...sharedStyles.overlay, justifyContent: 'center', paddingLeft: 14 },
  clearButton: { position: 'absolute', right: 0, height: '100%' },
});
