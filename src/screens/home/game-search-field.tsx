import { useAtom } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Box } from '@/components/primitives';
import { Input } from '@/components/text-field';
import { gameSearchAtom } from '@/state/game-list';
import { MIN_TOUCH_SIZE } from '@/theme/theme';

export function GameSearchField(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useAtom(gameSearchAtom);
  return (
    <Box justifyContent="center">
      <Input
        label={t('home.search')}
        placeholder={t('home.searchPlaceholder')}
        value={searchText}
        returnKeyType="search"
        onChangeText={setSearchText}
        style={styles.input}
      />
      <Box style={styles.searchIcon}>
        <Icon icon={Search} color="textMuted" size={18} />
      </Box>
      {searchText !== '' && (
        <Box position="absolute" right={0}>
          <IconButton
            icon={X}
            label={t('home.clearSearch')}
            color="textMuted"
            onPress={() => setSearchText('')}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MIN_TOUCH_SIZE,
    borderWidth: 1,
    fontSize: 15,
  },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
