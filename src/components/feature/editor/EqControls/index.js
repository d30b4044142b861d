import {useState} from 'react';
import {
  Card,
  ChoiceGroup,
  CompactTextArea,
  ResponseCurve,
} from '../../../common';
import ParamKnobs from '../ParamKnobs';

const BAND_OPTIONS = [
  {value: 1, title: 'Low', label: 'Low shelf'},
  {value: 2, title: '2', label: 'Band 2'},
  {value: 3, title: '3', label: 'Band 3'},
  {value: 4, title: '4', label: 'Band 4'},
  {value: 5, title: 'High', label: 'High shelf'},
];

const EqControls = ({slot, onChange}) => {
  const [band, setBand] = useState(3);
  return (
    <>
      <Card>
        <ResponseCurve
          label="EQ curve"
          effectType={slot.effectType}
          params={slot.params}
          markerHz={slot.params[`frequency${band}`]}
          rangeDb={20}
          height={170}
        />
      </Card>
      <CompactTextArea>
        <ChoiceGroup
          label="Band"
          options={BAND_OPTIONS}
          columnCount={5}
          value={band}
          onChange={setBand}
        />
      </CompactTextArea>
      <ParamKnobs slot={slot} band={band} onChange={onChange} />
    </>
  );
};

export default EqControls;
