import {memo, type ReactElement, useState} from 'react';
import {type DimensionValue, Image, StyleSheet, View} from 'react-native';
import {RADIUS, useColors} from '../../../styles/theme';
import {Icon} from '../../Controls/Icon';

interface PostPictureProps {
  url: string | null | undefined;
  width: DimensionValue;
}

/** A text post has no picture, and Meta's picture links expire. */
export const PostPicture = memo(
  ({url, width}: PostPictureProps): ReactElement => {
    // The link, not a flag, because a list reuses this view for other posts.
    const [brokenUrl, setBrokenUrl] = useState<string>();
    return (
      <View
        aria-hidden
        style={[
          styles.square,
          {width, backgroundColor: useColors().neutralTint},
        ]}>
        {url && url !== brokenUrl ? (
          <Image
            source={{uri: url}}
            resizeMethod="resize"
            onError={() => setBrokenUrl(url)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image" size={20} color="edge" />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
