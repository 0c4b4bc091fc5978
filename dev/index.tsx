import '../global.css';

import { registerRootComponent } from 'expo';
import { useAtomValue } from 'jotai';
import { enableScreens } from 'react-native-screens';

import { App } from '@/src/App';

import { previewServices } from './previewServices';
import { launchCountAtom, simulator } from './simulator/simulator';
import { SimulatorPanel } from './simulator/SimulatorPanel';
import { simulatorStore } from './simulator/simulatorState';

window.simulator = simulator;
// Detaches inactive tabs, which is the default on iOS and Android.
enableScreens();

function Preview() {
  const launchCount = useAtomValue(launchCountAtom, { store: simulatorStore });

  return (
    <>
      <App key={launchCount} services={previewServices} />
      <SimulatorPanel />
    </>
  );
}

registerRootComponent(Preview);
