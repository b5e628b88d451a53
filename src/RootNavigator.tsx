import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { BackupScreen, RestoreScreen } from './features/backup';
import { ComparisonScreen } from './features/comparison';
import { ContactFormScreen, ContactsScreen } from './features/contacts';
import { ExhibitorFormSheet } from './features/exhibitorForm';
import { ExhibitorDetailScreen, ExhibitorsScreen } from './features/exhibitors';
import { FloorPlanScreen } from './features/floorPlan';
import { DueDateSheet, FollowUpsScreen } from './features/followUps';
import {
  InterpreterHistoryScreen,
  InterpreterScreen,
  InterpreterTextSheet,
} from './features/interpreter';
import { OfflineReadinessScreen } from './features/offlineReadiness';
import { OptionPickerProvider, OptionPickerSheet } from './features/optionPicker';
import { ImportScreen } from './features/packImport';
import { CameraScreen, PhotoViewerScreen } from './features/photos';
import { PhraseFormSheet, PhraseScreen, PhrasesScreen } from './features/phrases';
import { PlanImportSheet } from './features/planImport';
import { ConclusionScreen, ReportDetailsSheet, ReportScreen } from './features/report';
import { AboutScreen, SettingsScreen } from './features/settings';
import { ShowFormSheet } from './features/showForm';
import { ShowHomeScreen } from './features/showHome';
import { ShowsScreen } from './features/shows';
import { QuestionFormSheet, TemplateEditorScreen, TemplatesScreen } from './features/templates';
import { TermFormSheet } from './features/terms';
import { VisitQuestionScreen, VisitScreen } from './features/visit';
import { VisitCompanyScreen } from './features/visitCompany';
import { VisitReviewScreen } from './features/visitReview';
import { VisitsScreen } from './features/visits';
import { useServices } from './hooks';
import type { AppRoute, RouteParameters } from './routes';
import { fontFamilies, radii, textVariants, useTheme } from './ui';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // Each screen sets its own title; this prevents the route name from showing while data loads.
  title: '',
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: fontFamilies.semibold, fontSize: textVariants.headline.fontSize },
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: radii.card,
  sheetGrabberVisible: true,
};

export function RootNavigator({ initialRoutes = [] }: { initialRoutes?: readonly AppRoute[] }) {
  const navigationTheme = useNavigationTheme();
  const { colors } = useTheme();
  const { presentation, Frame } = useServices().platform.views.sheetPresenter;
  const sheetStyle = presentation === 'formSheet' && { backgroundColor: colors.surface };

  return (
    <OptionPickerProvider>
      <NavigationContainer
        theme={navigationTheme}
        initialState={{ routes: [{ name: 'Shows' }, ...initialRoutes] }}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Shows" component={ShowsScreen} />
          <Stack.Screen name="ShowHome" component={ShowHomeScreen} />
          <Stack.Screen name="OfflineReadiness" component={OfflineReadinessScreen} />
          <Stack.Screen name="Exhibitors" component={ExhibitorsScreen} />
          <Stack.Screen name="ExhibitorDetail" component={ExhibitorDetailScreen} />
          <Stack.Screen name="Visit" component={VisitScreen} />
          <Stack.Screen name="Visits" component={VisitsScreen} />
          <Stack.Screen name="VisitReview" component={VisitReviewScreen} />
          <Stack.Screen name="VisitCompany" component={VisitCompanyScreen} />
          <Stack.Screen name="FloorPlan" component={FloorPlanScreen} />
          <Stack.Screen name="InterpreterHistory" component={InterpreterHistoryScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ReportConclusion" component={ConclusionScreen} />
          <Stack.Screen name="Comparison" component={ComparisonScreen} />
          <Stack.Screen name="Contacts" component={ContactsScreen} />
          <Stack.Screen name="ContactForm" component={ContactFormScreen} />
          <Stack.Screen name="FollowUps" component={FollowUpsScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
          <Stack.Screen name="Phrases" component={PhrasesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />

          <Stack.Group screenOptions={{ animation: 'slide_from_bottom', headerShown: false }}>
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Phrase" component={PhraseScreen} />
            <Stack.Screen
              name="Interpreter"
              component={InterpreterScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="VisitQuestion" component={VisitQuestionScreen} />
          </Stack.Group>

          <Stack.Group
            screenOptions={{ ...SHEET_OPTIONS, presentation, contentStyle: sheetStyle }}
            screenLayout={({ children }) => <Frame>{children}</Frame>}
          >
            <Stack.Screen name="PlanImport" component={PlanImportSheet} />
            <Stack.Screen name="InterpreterText" component={InterpreterTextSheet} />
            <Stack.Screen name="OptionPicker" component={OptionPickerSheet} />
            <Stack.Screen name="QuestionForm" component={QuestionFormSheet} />
            <Stack.Screen name="PhraseForm" component={PhraseFormSheet} />
            <Stack.Screen name="TermForm" component={TermFormSheet} />
            <Stack.Screen name="DueDate" component={DueDateSheet} />
            <Stack.Screen name="ReportDetails" component={ReportDetailsSheet} />
            <Stack.Screen name="ShowForm" component={ShowFormSheet} />
            <Stack.Screen name="ExhibitorForm" component={ExhibitorFormSheet} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </OptionPickerProvider>
  );
}
