import Trash from 'lucide-react-native/icons/trash-2';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {ListRow, type ListRowProps} from './ListRow';

interface SwipeToDeleteRowProps extends ListRowProps {
  onPress: () => void;
  /** Asks for confirmation; the row deletes nothing itself. */
  onDelete: () => void;
}

/** A `ListRow` that reveals Delete on a left swipe and offers it as an accessibility action. */
export function SwipeToDeleteRow({
  onPress,
  onDelete,
  ...rowProps
}: SwipeToDeleteRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const deleteLabel = t('common.actions.delete');

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        aria-hidden
        testID="swipe-delete"
        style={styles.deleteButton}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
      >
        <Icon icon={Trash} color="onDangerFill" size={20} />
        <AppText variant="label" color="onDangerFill">
          {deleteLabel}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
    >
      <ListRow
        {...rowProps}
        accessibilityActions={[{name: 'delete', label: deleteLabel}]}
        onAccessibilityAction={onDelete}
        onPress={() => {
          if (!isSwiped.current) {
            onPress();
          }
        }}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {backgroundColor: colors.background},
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.dangerFill,
  },
}));
