import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sound } from '../../database/schemas';
import { Button } from '../button';
import { Row } from '../row';
import { Section } from '../section';

interface Props {
  sounds: Sound[];
  selectedId: string;
  playingId: string | null;
  onSelect: (id: string) => void;
  onPreview: (id: string) => void;
}

export function SoundPicker({ sounds, selectedId, playingId, onSelect, onPreview }: Props): ReactElement {
  return (
    <Section title="Sound">
      <View>
        {sounds.map(({ id, name }) => (
          <Row
            key={id}
            role="radio"
            label={name}
            checked={id === selectedId}
            onPress={() => onSelect(id)}
            trailing={
              <Button
                kind="quiet"
                iconOnly
                icon={id === playingId ? 'pause' : 'play'}
                label={id === playingId ? `Stop preview of ${name}` : `Preview ${name}`}
                onPress={() => onPreview(id)}
              />
            }
          />
        ))}
      </View>
    </Section>
  );
}
