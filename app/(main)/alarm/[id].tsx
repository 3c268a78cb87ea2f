import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { RepeatPicker } from '../../../src/components/alarms/repeat-picker';
import { SoundPicker } from '../../../src/components/alarms/sound-picker';
import { TimePicker } from '../../../src/components/alarms/time-picker';
import { Button } from '../../../src/components/button';
import { ConfirmDialog } from '../../../src/components/confirm-dialog';
import { Screen } from '../../../src/components/screen';
import { ErrorText } from '../../../src/components/section';
import { Text } from '../../../src/components/text';
import { TextField } from '../../../src/components/text-field';
import { useAlarmForm } from '../../../src/hooks/use-alarm-form';
import { useUses24Hours } from '../../../src/hooks/use-clock-style';
import { useGoBack } from '../../../src/hooks/use-go-back';
import { useLeaveGuard } from '../../../src/hooks/use-leave-guard';
import { useSoundPreview } from '../../../src/hooks/use-sound-preview';
import { useSounds } from '../../../src/hooks/use-sounds';

const DOUBLE_TAP_MS = 300;

export default function AlarmEditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { form, isNew, isChanged, isDone, errors, saveError, wait, change, save, remove } = useAlarmForm(id);
  const guard = useLeaveGuard(isChanged && !isDone);
  const preview = useSoundPreview();
  const sounds = useSounds((soundId) => change({ soundId }));
  const goBack = useGoBack();
  useEffect(() => {
    if (!isDone) return;
    // The tab bar appears where Save was, and must not catch the second tap of a double tap.
    const timer = setTimeout(goBack, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isDone, goBack]);

  return (
    <Screen
      title={isNew ? 'New alarm' : 'Edit alarm'}
      onBack={goBack}
      footer={
        <>
          <ErrorText message={saveError} />
          {wait && (
            <Text variant="label" color="accent" centered>
              Rings in {wait}
            </Text>
          )}
          <Button kind="primary" label="Save" onPress={save} />
        </>
      }
    >
      <TimePicker time={form} uses24Hours={useUses24Hours()} onChange={change} />
      <RepeatPicker repeat={form} error={errors.days} onChange={change} />
      <TextField
        label="Label"
        placeholder="Optional"
        value={form.label}
        error={errors.label}
        onChange={(label) => change({ label })}
      />
      <SoundPicker
        {...sounds}
        selectedId={form.soundId}
        playingId={preview.playingId}
        onSelect={(soundId) => change({ soundId })}
        onPreview={preview.toggle}
      />
      {!isNew && <Button kind="danger" icon="trash-2" label="Delete" onPress={remove} />}
      {guard.isAsking && (
        <ConfirmDialog
          title="Discard changes?"
          message="This alarm has changes that are not saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
