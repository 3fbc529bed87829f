import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors, sizes, sourceKindColors } from '@/constants/theme';
import { fitSize, moveCropCorner, type CropCorner, type CropRect, type Size } from '@/lib/crop';
import type { PhotoPage } from '@/services/uploads/photo-pages';

const CORNERS: CropCorner[] = [
  { horizontalEdge: 'left', verticalEdge: 'top' },
  { horizontalEdge: 'right', verticalEdge: 'top' },
  { horizontalEdge: 'left', verticalEdge: 'bottom' },
  { horizontalEdge: 'right', verticalEdge: 'bottom' },
];
/** Space around the image, so that a handle at its edge lies wholly inside the touchable view. */
const MARGIN = sizes.touchTarget / 2;
/** How far a screen reader's adjust action moves a corner, as a fraction of the image. */
const ACCESSIBLE_STEP = 0.05;

type UpdateCrop = (update: (crop: CropRect) => CropRect) => void;

interface HandleProps {
  corner: CropCorner;
  crop: CropRect;
  size: Size;
  onChange: UpdateCrop;
}

function CropHandle({ corner, crop, size, onChange }: HandleProps): ReactElement {
  const { t } = useTranslation();
  const { horizontalEdge, verticalEdge } = corner;
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onChange((current) =>
        moveCropCorner(current, corner, changeX / size.width, changeY / size.height),
      ),
    );

  function moveInward(fraction: number): void {
    const deltaX = horizontalEdge === 'left' ? fraction : -fraction;
    const deltaY = verticalEdge === 'top' ? fraction : -fraction;
    onChange((current) => moveCropCorner(current, corner, deltaX, deltaY));
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('import.crop.corner', {
          vertical: t(`import.crop.edges.${verticalEdge}`),
          horizontal: t(`import.crop.edges.${horizontalEdge}`),
        })}
        aria-valuenow={Math.round(crop[horizontalEdge] * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveInward(nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP)
        }
        style={[
          styles.handle,
          { left: crop[horizontalEdge] * size.width, top: crop[verticalEdge] * size.height },
        ]}
      >
        <View style={styles.dot} />
      </View>
    </GestureDetector>
  );
}

function CropMask({ crop, size }: { crop: CropRect; size: Size }): ReactElement {
  const x = crop.left * size.width;
  const y = crop.top * size.height;
  const width = crop.right * size.width - x;
  const height = crop.bottom * size.height - y;
  const outsidePath = `M0 0H${size.width}V${size.height}H0Z M${x} ${y}h${width}v${height}h${-width}Z`;
  return (
    <Svg {...size} style={styles.layer}>
      <Path d={outsidePath} fill={colors.scrim} fillRule="evenodd" />
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        fill="none"
        stroke={sourceKindColors.photo}
        strokeWidth={2}
      />
    </Svg>
  );
}

export function CropArea({
  page: { image, crop },
  onChange,
}: {
  page: PhotoPage;
  onChange: UpdateCrop;
}): ReactElement {
  const { t } = useTranslation();
  const [bounds, setBounds] = useState<Size | null>(null);
  const size =
    bounds &&
    fitSize(image, { width: bounds.width - 2 * MARGIN, height: bounds.height - 2 * MARGIN });

  return (
    <View style={styles.area} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
      {size && size.width > 0 && (
        <View style={{ width: size.width + 2 * MARGIN, height: size.height + 2 * MARGIN }}>
          <Image
            source={{ uri: image.uri }}
            accessibilityLabel={t('import.photo.picture')}
            style={[styles.layer, size]}
          />
          <CropMask crop={crop} size={size} />
          {CORNERS.map((corner, index) => (
            <CropHandle key={index} corner={corner} crop={crop} size={size} onChange={onChange} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', left: MARGIN, top: MARGIN },
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: sourceKindColors.photo,
  },
});
