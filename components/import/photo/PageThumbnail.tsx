import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertCropToPixels, fitSize, type Size } from '@/lib/crop';
import type { PhotoPage } from '@/services/uploads/photo-pages';

/** Shows the cropped region of a page, as large as its parent allows. */
export function PageThumbnail({ page: { image, crop } }: { page: PhotoPage }): ReactElement {
  const { t } = useTranslation();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const region = convertCropToPixels(crop, image);
  const frame = fitSize(region, bounds);
  const scale = frame.width / region.width;
  const imageStyle = {
    left: -region.originX * scale,
    top: -region.originY * scale,
    width: image.width * scale,
    height: image.height * scale,
  };

  return (
    <View style={styles.bounds} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      <View style={[styles.frame, frame]}>
        <Image
          source={{ uri: image.uri }}
          accessibilityLabel={t('import.photo.picture')}
          style={[styles.image, imageStyle]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden' },
  image: { position: 'absolute' },
});
