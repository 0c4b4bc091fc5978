import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Compass' | 'Theodolite' | 'Projects' | 'Stereonet' | 'Map';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList>>;

/** Every tab has its own stack of these screens, so the tab bar stays visible on all of them. */
export type StackParamList = {
  TabRoot: undefined;
  ProjectPicker: undefined;
  ProjectDetail: { projectId: string };
  EditRecord: { recordId: string };
  /** Without projectId, the reading is added to the active project. */
  AddReading: { projectId?: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabParamList, StackParamList {}
  }
}
