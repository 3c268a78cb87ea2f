import { useState, type ReactElement } from 'react';

import type { Setup } from '../../src/app/practice/templates';
import { Button } from '../../src/components/button';
import { DrillView } from '../../src/components/pro/drill-view';
import { Locked } from '../../src/components/pro/locked';
import { SetupPicker } from '../../src/components/pro/pickers';
import { Row } from '../../src/components/row';
import { Screen } from '../../src/components/screen';
import { TextField } from '../../src/components/text-field';
import { useDrill } from '../../src/hooks/use-drill';
import { useGoBack } from '../../src/hooks/use-go-back';
import { usePro } from '../../src/hooks/use-pro';
import { useTemplates } from '../../src/hooks/use-templates';

export default function TrainingScreen(): ReactElement {
  const { isPro, onUnlock } = usePro();
  const { templates, error, save, remove } = useTemplates();
  const [name, setName] = useState('');
  const [setup, setSetup] = useState<Setup>({ topicId: 'polynomial', level: 1, count: 5 });
  const [drill, start] = useDrill('training', setup);
  const header = { title: 'Training', onBack: useGoBack() };
  if (!isPro) return <Locked {...header} onUnlock={onUnlock} />;
  if (drill) return <DrillView {...drill} />;
  return (
    <Screen {...header} footer={<Button kind="primary" label="Start" onPress={start} />}>
      <SetupPicker hasCount setup={setup} onChange={setSetup} />
      <TextField
        label="Template name"
        placeholder="Up to 30 characters"
        value={name}
        error={error}
        onChange={setName}
      />
      <Button label="Save as template" onPress={async () => (await save(name, setup)) && setName('')} />
      {templates.map((template) => (
        <Row
          key={template.id}
          label={template.name}
          detail={`Level ${template.level}, count ${template.count}`}
          onPress={() => setSetup(template)}
          trailing={
            <Button
              kind="quiet"
              iconOnly
              icon="trash-2"
              label={`Delete ${template.name}`}
              onPress={() => remove(template.id)}
            />
          }
        />
      ))}
    </Screen>
  );
}
