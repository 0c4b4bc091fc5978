import { useAtomValue } from 'jotai';
import startCase from 'lodash/startCase';
import type { CSSProperties } from 'react';

import { createSampleProjects } from '../samples/sampleProjects';
import { simulator } from './simulator';
import { CHOICES, simulatorStateAtom, simulatorStore } from './simulatorState';

const SLIDERS = [
  { name: 'strike', label: 'Magnetic strike', max: 359, step: 1 },
  { name: 'dip', label: 'Tilt', max: 180, step: 1 },
  { name: 'rake', label: 'Rake of top edge', max: 359, step: 1 },
  { name: 'noiseDeg', label: 'Noise', max: 10, step: 0.1 },
] as const;

const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  top: '22%',
  right: 0,
  display: 'flex',
  borderRadius: '8px 0 0 8px',
  background: '#111827',
  color: '#f3f4f6',
  colorScheme: 'dark',
  font: '12px sans-serif',
};

const ROW_STYLE: CSSProperties = { display: 'flex', justifyContent: 'space-between', gap: 8 };

export function SimulatorPanel() {
  const state = useAtomValue(simulatorStateAtom, { store: simulatorStore });

  return (
    <details id="simulator" style={PANEL_STYLE}>
      <summary style={{ writingMode: 'vertical-rl', padding: '8px 1px', cursor: 'pointer' }}>
        Simulator
      </summary>
      <div style={{ display: 'grid', gap: 8, width: 290, padding: 12 }}>
        {SLIDERS.map(({ name, label, max, step }) => (
          <label key={name} style={ROW_STYLE}>
            {`${label} ${state[name]}°`}
            <input
              type="range"
              max={max}
              step={step}
              value={state[name]}
              onChange={({ target }) => simulator.setState({ [name]: target.valueAsNumber })}
            />
          </label>
        ))}
        {(Object.keys(CHOICES) as (keyof typeof CHOICES)[]).map((name) => (
          <label key={name} style={ROW_STYLE}>
            {startCase(name)}
            <select
              value={state[name]}
              onChange={({ target }) => simulator.setState({ [name]: target.value })}
            >
              {CHOICES[name].map((choice) => (
                <option key={choice}>{choice}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={simulator.resetToFreshInstall}>Reset to a fresh install</button>
        <button onClick={() => simulator.restartWithProjects(createSampleProjects())}>
          Replace data with the sample projects
        </button>
        <button onClick={() => simulator.restartWithSurvey(10_000)}>
          Replace data with 10,000 records
        </button>
      </div>
    </details>
  );
}
