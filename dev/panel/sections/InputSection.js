import {useState} from 'react';
import {
  Chip,
  ChoiceGroup,
  InlineNotice,
  Text,
} from '../../../src/components/common';
import {selectInputFile} from '../../browser/soundCard/inputs';
import {pageStatus, panelSettings, useValues} from '../../browser/state';
import {chooseFile} from '../../browser/transfers';
import {PanelRow, PanelSection} from '../parts';

const SOURCES = [
  {value: 'microphone', title: 'Microphone'},
  {value: 'singer', title: 'Singer'},
  {value: 'file', title: 'File'},
];

const DESCRIPTIONS = {
  microphone: 'This computer’s microphone. Wear headphones to avoid feedback.',
  fallbackSinger:
    'This computer has no usable microphone, so the singer plays.',
  singer: 'A synthesized voice, slightly off key, in C major.',
  file: 'The file plays in a loop.',
};

const InputSection = () => {
  const {inputSource, inputFile} = useValues(panelSettings);
  const {activeInput} = useValues(pageStatus);
  const [errorMessage, setErrorMessage] = useState(null);

  const replaceFile = async () => {
    const file = await chooseFile();
    setErrorMessage(null);
    if (file) {
      await selectInputFile(file).catch(() =>
        setErrorMessage(
          `This browser cannot play ${file.name}. Try WAV, MP3 or FLAC.`,
        ),
      );
    }
  };

  const selectSource = source =>
    source === 'file' && !inputFile
      ? replaceFile()
      : panelSettings.setValues({inputSource: source});

  return (
    <PanelSection title="Voice source" icon="microphone">
      <ChoiceGroup
        label="Source"
        options={SOURCES}
        value={inputSource}
        onChange={selectSource}
      />
      <Text variant="caption">
        {DESCRIPTIONS[activeInput] ?? 'The app is not listening.'}
      </Text>
      {inputSource === 'file' && (
        <PanelRow label={inputFile.name}>
          <Chip title="Choose another" onPress={replaceFile} />
        </PanelRow>
      )}
      {errorMessage && <InlineNotice isError message={errorMessage} />}
    </PanelSection>
  );
};

export default InputSection;
