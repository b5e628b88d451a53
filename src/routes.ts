import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Side } from './domain/interpreter/interpreterTurn';
import type { Language } from './domain/language/language';
import type { PlanWarning } from './domain/pack/pack';
import type { PhotoKind } from './domain/photo/photo';
import type { TermKind } from './domain/terms/term';
import type { DateRange } from './domain/time/time';
import type { ExternalFile } from './platform/FileSystem';

export type RouteParameters = {
  Shows: undefined;
  ShowHome: { showId: string; skippedRowCount?: number; planWarnings?: readonly PlanWarning[] };
  Exhibitors: { showId: string; isSearchFocused?: boolean };
  ExhibitorDetail: { exhibitorId: string };
  FloorPlan: {
    showId: string;
    hallId?: string;
    exhibitorId?: string;
    /** A new value centres the plan on `exhibitorId`, even when that is already selected. */
    focusRequestId?: string;
    isSettingPosition?: boolean;
    isSearching?: boolean;
  };
  Visit: { visitId: string };
  VisitQuestion: { visitId: string; questionId: string };
  Visits: { showId: string };
  VisitReview: { visitId: string; isJustFinished?: boolean };
  Camera: { visitId: string; kind?: PhotoKind };
  Contacts: { showId: string };
  /** Without `contactId` the form adds a contact. */
  ContactForm: { visitId: string; contactId?: string };
  VisitCompany: { visitId: string };
  /** Without `photoId` the viewer opens the newest photo. */
  PhotoViewer: { visitId: string; photoId?: string };
  Templates: undefined;
  TemplateEditor: { templateId: string };
  Interpreter: { showId: string; visitId?: string };
  InterpreterHistory: undefined;
  Phrases: { showId: string };
  Phrase: { phraseId: string };
  OfflineReadiness: { showId: string };
  Settings: undefined;
  About: undefined;
  /** The parameters preselect the scope. The default is every show, with audio. */
  Backup: { showId?: string; includesAudio?: boolean };
  Restore: { file: ExternalFile };
  Report: { showId: string };
  /** Without `dateRange` the screen compares every visit. */
  Comparison: { showId: string; dateRange?: DateRange };
  ReportConclusion: { showId: string; dateRange?: DateRange };
  FollowUps: { showId: string };
  /** `showId` is the show from which the import started. */
  Import: { file: ExternalFile; showId?: string };

  // Sheets
  PlanImport: { showId: string; hallId?: string };
  /** With `isCorrection` the form edits the displayed turn instead of adding one. */
  InterpreterText: { side: Side; isCorrection?: boolean };
  OptionPicker: undefined;
  DueDate: { followUpId: string };
  ReportDetails: { showId: string };
  /** Edits `phraseId`, or adds a phrase with `text` prefilled. */
  PhraseForm: { phraseId: string } | { targetLanguage: Language; text?: string };
  /** Without `questionId` the form adds a question. */
  QuestionForm: { templateId: string; questionId?: string };
  /** Edits `termId`, or adds a term with `kind` preselected. */
  TermForm: { visitId: string; termId?: string; kind?: TermKind };
  /** Without `showId` the form creates a show. */
  ShowForm: { showId?: string };
  /** Edits `exhibitorId`, or adds an exhibitor to `showId` with `name` prefilled. */
  ExhibitorForm: { exhibitorId: string } | { showId: string; name?: string };
};

export type AppRoute = {
  [Name in keyof RouteParameters]: { name: Name; params?: RouteParameters[Name] };
}[keyof RouteParameters];

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RouteParameters {}
  }
}
