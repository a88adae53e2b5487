import { awaitsPublishing, canBeCover, plural } from '@dormer/domain';
import { usePermissions } from '../../hooks/useMembership';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button, type Action } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { holdsToDrag } from './dragging';
import type { Arranging } from './useArranging';
import { useFinalActions } from './useFinalActions';

const SORT = {
  title: 'Sort by file name?',
  message: 'This replaces the present order.',
  action: 'Sort',
  harmless: true,
};

/** An owner's tools above the grid: selecting, and what can be done with the selection. */
export function GalleryBar({ jobId, arranging }: { jobId: string; arranging: Arranging }) {
  const styles = useStyles();
  const { can } = usePermissions();
  const confirm = useConfirm();
  const actions = useFinalActions(jobId);
  const { files, picked, mode, setMode } = arranging;

  const chosen = files.filter(({ id }) => picked.has(id));
  // Replaced photos come back only when nothing else is chosen, so Select all passes over them.
  const waiting = chosen.every((file) => file.replacedById)
    ? chosen
    : chosen.filter(awaitsPublishing);
  const published = chosen.filter((file) => file.published);
  const cover = chosen.length === 1 && chosen.find(canBeCover);
  const isLocked = !can('arrangeGallery');

  const bars: Record<typeof mode, { text: string; buttons: Action[] }> = {
    viewing: {
      text: holdsToDrag() ? 'Hold to reorder' : 'Drag to reorder',
      buttons: [
        {
          label: 'Sort by name',
          disabled: isLocked,
          onPress: async () => (await confirm(SORT)) && arranging.sortByName(),
        },
        { label: 'Select', onPress: () => setMode('selecting') },
      ],
    },
    selecting: {
      text: `${chosen.length} selected`,
      buttons: [
        { label: 'Select all', onPress: arranging.pickAll },
        { label: 'Done', onPress: arranging.finish },
      ],
    },
    placing: {
      text: `Choose the new place for ${plural(chosen.length, 'file')}`,
      buttons: [{ label: 'Cancel', onPress: () => setMode('selecting') }],
    },
  };
  const tools: Action[] = [
    {
      label: 'Publish',
      disabled: !can('publishFiles') || waiting.length === 0,
      onPress: () => actions.publish(waiting),
    },
    {
      label: 'Unpublish',
      disabled: !can('unpublishFiles') || published.length === 0,
      onPress: () => actions.unpublish(published),
    },
    { label: 'Move', disabled: isLocked || chosen.length === 0, onPress: () => setMode('placing') },
    {
      label: 'Cover',
      disabled: isLocked || !cover,
      onPress: () => cover && actions.makeCover(cover),
    },
    {
      label: 'Delete',
      disabled: !can('removeFinals') || chosen.length === 0,
      onPress: () => actions.remove(chosen),
    },
  ];
  const draw = (action: Action) => <Button key={action.label} kind="text" {...action} />;

  return (
    <Inline wrap gap="none" style={styles.bar}>
      <Inline gap="none" style={styles.lead}>
        <Txt kind="small" muted={mode === 'viewing'} aria-live="polite" style={styles.text}>
          {bars[mode].text}
        </Txt>
        {bars[mode].buttons.map(draw)}
      </Inline>
      {mode === 'selecting' && (
        <Inline wrap gap="none" style={styles.tools}>
          {tools.map(draw)}
        </Inline>
      )}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: space.xs,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
    zIndex: 1,
  },
  lead: { flexGrow: 1, flexShrink: 1 },
  text: { flexGrow: 1, paddingLeft: space.sm + space.xs },
  tools: { flexShrink: 1 },
}));
