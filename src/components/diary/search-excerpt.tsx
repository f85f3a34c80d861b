import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { applyOpacity, FONT_FAMILIES } from '@/constants/theme';
import { buildSearchExcerpt, type SearchTerm } from '@core/diary/diary-search';

interface SearchExcerptProps {
  text: string;
  terms: SearchTerm[];
}

/** Renders inside an `AppText`. */
export function SearchExcerpt({ text, terms }: SearchExcerptProps): ReactNode {
  return buildSearchExcerpt(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <AppText key={index} color="accentLight" style={styles.match}>
        {segment.text}
      </AppText>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: {
    fontFamily: FONT_FAMILIES.semiBold,
    backgroundColor: applyOpacity('accentStrong', 0.24),
  },
});
