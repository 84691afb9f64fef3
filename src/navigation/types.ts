import type { NavigatorScreenParams } from '@react-navigation/native';
import type { RoomShift } from '../../domain/absenceDraft';
import type { Shift } from '../../domain/fields';
import type { WorkKind } from '../../domain/workScan';

type AssignmentParams = { assignmentId: string };

export type AccessStackParams = {
  SignIn: undefined;
  CodeRequest: { email: string } | undefined;
  CodeEntry: undefined;
};

export type AssignmentsStackParams = {
  Assignments: undefined;
  AssignmentDetail: AssignmentParams;
};

export type TeamStackParams = {
  Team: undefined;
  TeamMember: AssignmentParams;
};

export type RoomsStackParams = {
  Rooms: undefined;
  Room: RoomShift;
  Absences: RoomShift;
  EnvelopeReceipt: RoomShift;
};

export type ProfileStackParams = {
  Profile: undefined;
  Password: undefined;
  Complaint: undefined;
  Privacy: undefined;
};

export type MainTabParams = {
  AssignmentsTab: NavigatorScreenParams<AssignmentsStackParams>;
  TeamTab: NavigatorScreenParams<TeamStackParams>;
  RoomsTab: NavigatorScreenParams<RoomsStackParams>;
  ProfileTab: NavigatorScreenParams<ProfileStackParams>;
};

/** The tabs, and the screens that cover them. */
export type SignedInStackParams = {
  Main: NavigatorScreenParams<MainTabParams>;
  CheckInReader: AssignmentParams;
  MemberReader: AssignmentParams & { kind: WorkKind };
  TeamReader: { siteId: string; shift: Shift };
  AbsenceReader: RoomShift;
  Uploads: undefined;
};

declare global {
  namespace ReactNavigation {
    /** A screen navigates by name within its own stack, or to a screen of the signed-in stack. */
    interface RootParamList
      extends
        AccessStackParams,
        SignedInStackParams,
        AssignmentsStackParams,
        TeamStackParams,
        RoomsStackParams,
        ProfileStackParams {}
  }
}
