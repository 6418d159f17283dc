import type {AccountChoice} from '@replywren/contract';
import {type ReactElement, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useLargeText} from '../../lib/Hooks/useLargeText';
import {useColors} from '../../styles/theme';
import {AppText} from './AppText';

const SIZE = 44;

interface AvatarProps {
  account: AccountChoice;
}

/** Meta's picture links expire, so the initial is always there to fall back on. */
export const Avatar = ({
  account: {name, pictureUrl},
}: AvatarProps): ReactElement | null => {
  const colors = useColors();
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const [initial = ''] = name;
  return useLargeText() ? null : (
    <View aria-hidden style={[styles.disc, {backgroundColor: colors.chosen}]}>
      {pictureUrl && pictureUrl !== brokenUrl ? (
        <Image
          source={{uri: pictureUrl}}
          onError={() => setBrokenUrl(pictureUrl)}
          style={styles.disc}
        />
      ) : (
        <AppText variant="row" color="chosenText" allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
