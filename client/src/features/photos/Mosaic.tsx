import type { Photo } from '@classroom/contract/photos';
import { useLingui } from '@lingui/react/macro';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { PhotoView } from './PhotoView';
import { PhotoViewer } from './PhotoViewer';

const MOST_SHOWN = 4;

/** The columns that one to four photos are laid out in. */
const columnsFor = [
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
];

function shapeOf([first, ...others]: Photo[]): number {
  if (others.length === 0 && first) return Math.min(2, Math.max(0.8, first.width / first.height));
  return others.length === 1 ? 1.6 : 4 / 3;
}

/** Photos side by side. Each opens the viewer. */
export const Mosaic = memo(function Mosaic({ photos }: { photos: Photo[] }) {
  const { t } = useLingui();
  const [opened, setOpened] = useState<number>();
  const columns = columnsFor[Math.min(photos.length, MOST_SHOWN) - 1];
  const more = formatNumber(photos.length - MOST_SHOWN);
  if (!columns) return null;

  return (
    <View style={[styles.row, { aspectRatio: shapeOf(photos) }]}>
      {columns.map((indexes) => (
        <View key={indexes[0]} style={[styles.column, photos.length === 3 && indexes[0] === 0 && styles.lead]}>
          {indexes.map((index) => {
            const photo = photos[index];
            return (
              photo && (
                <Touchable
                  key={photo.id}
                  aria-label={photo.description || t`Open photo`}
                  onPress={() => setOpened(index)}
                  style={styles.fill}
                >
                  <PhotoView photo={photo} size="medium" style={styles.fill} />
                  {index === MOST_SHOWN - 1 && photos.length > MOST_SHOWN && (
                    <View style={styles.more}>
                      <Text variant="display" color="chalk">{`+${more}`}</Text>
                    </View>
                  )}
                </Touchable>
              )
            );
          })}
        </View>
      ))}
      {opened !== undefined && <PhotoViewer photos={photos} start={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, width: '100%' },
  column: { flex: 1, gap: 2 },
  lead: { flex: 2 },
  fill: { flex: 1 },
  more: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#06140FB0',
  },
});
