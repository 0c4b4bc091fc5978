import { CAPTURE_SCENES } from './captureScenes';
import { PLOT_SCENES } from './plotScenes';
import { PROJECT_SCENES } from './projectScenes';

export const ALL_SCENES = [...CAPTURE_SCENES, ...PROJECT_SCENES, ...PLOT_SCENES];
