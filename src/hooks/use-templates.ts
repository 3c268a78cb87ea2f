import { deleteTemplate, saveTemplate, type Setup } from '../app/practice/templates';
import { core } from '../app/wiring';
import type { TrainingTemplate } from '../database/schemas';
import { useAppState } from './use-app-state';
import { useEdit } from './use-edit';

interface Templates {
  templates: TrainingTemplate[];
  error: string | null;
  save: (name: string, setup: Setup) => Promise<boolean>;
  remove: (id: string) => void;
}

export function useTemplates(): Templates {
  const { error, run } = useEdit();
  return {
    templates: useAppState(({ records }) => records.templates),
    error,
    save: (name, setup) => run(saveTemplate(core, name, setup)),
    remove: (id) => run(deleteTemplate(core, id)),
  };
}
