import clamp from 'lodash-es/clamp';
import sum from 'lodash-es/sum';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import {
  findDropIndex,
  getDragOffsets,
  type RowDrag,
} from '../../models/groups/list-order';
import {TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {getAdjustableProps} from '../common/adjustable';
import {Icon} from '../common/Icon';

const MIN_ROW_HEIGHT = 62;

export interface ReorderableListHandle {
  /** Returns the distance from the top of the list to the row at `index`. */
  getRowOffset: (index: number) => number;
}

interface ReorderableListProps {
  ref: Ref<ReorderableListHandle>;
  rows: {key: number; name: string; content: ReactNode}[];
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows of any height, each with a drag handle. A drag does not render their `content` again. */
export function ReorderableList({
  ref,
  rows,
  onMove,
}: ReorderableListProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [heightsByKey, setHeightsByKey] = useState<Record<number, number>>({});
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const rowHeights = rows.map(({key}) => heightsByKey[key] ?? MIN_ROW_HEIGHT);
  const offsets = drag && getDragOffsets(rowHeights, drag);

  useImperativeHandle(ref, () => ({
    getRowOffset: index => sum(rowHeights.slice(0, index)),
  }));

  function createPan(fromIndex: number): PanGesture {
    return (
      Gesture.Pan()
        .runOnJS(true)
        // Activates before the enclosing scroll view does.
        .activeOffsetY([-2, 2])
        .onUpdate(({translationY}) => setDrag({fromIndex, translationY}))
        .onEnd(({translationY}, isCompleted) => {
          if (isCompleted) {
            onMove(
              fromIndex,
              findDropIndex(rowHeights, {fromIndex, translationY}),
            );
          }
          setDrag(null);
        })
    );
  }

  return (
    <View>
      {rows.map(({key, name, content}, index) => (
        <View
          key={key}
          onLayout={({nativeEvent: {layout}}) =>
            setHeightsByKey(heights => ({...heights, [key]: layout.height}))
          }
          style={[
            styles.row,
            index === drag?.fromIndex && styles.draggedRow,
            {transform: [{translateY: offsets?.[index] ?? 0}]},
          ]}
          // A view that is unflattened when its drag starts would cancel the gesture.
          collapsable={false}
        >
          <GestureDetector gesture={createPan(index)}>
            <View
              {...getAdjustableProps({
                label: t('groups.editor.reorder', {name}),
                valueText: t('groups.editor.position', {
                  position: index + 1,
                  total: rows.length,
                }),
                onStep: direction =>
                  onMove(index, clamp(index + direction, 0, rows.length - 1)),
              })}
              collapsable={false}
              style={styles.handle}
            >
              <Icon icon={GripVertical} color="secondaryText" size={20} />
            </View>
          </GestureDetector>
          {content}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  draggedRow: {zIndex: 1, backgroundColor: colors.raisedSurface},
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: MIN_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
