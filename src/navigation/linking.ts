import type { LinkingOptions } from '@react-navigation/native';
import type { AccessStackParams, SignedInStackParams } from './types';

const prefixes = ['sineta://'];

export const accessLinking: LinkingOptions<AccessStackParams> = {
  prefixes,
  config: {
    screens: { SignIn: 'sign-in', CodeRequest: 'access-code', CodeEntry: 'access-code/verify' },
  },
};

export const signedInLinking: LinkingOptions<SignedInStackParams> = {
  prefixes,
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          AssignmentsTab: {
            path: 'assignments',
            initialRouteName: 'Assignments',
            screens: { Assignments: '', AssignmentDetail: ':assignmentId' },
          },
          TeamTab: {
            path: 'team',
            initialRouteName: 'Team',
            screens: { Team: '', TeamMember: ':assignmentId' },
          },
          RoomsTab: {
            path: 'rooms',
            initialRouteName: 'Rooms',
            screens: {
              Rooms: '',
              Room: ':roomId/:shift(morning|afternoon)',
              Absences: ':roomId/:shift(morning|afternoon)/absences',
              EnvelopeReceipt: ':roomId/:shift(morning|afternoon)/envelopes',
            },
          },
          ProfileTab: {
            path: 'profile',
            initialRouteName: 'Profile',
            screens: {
              Profile: '',
              Password: 'password',
              Complaint: 'complaint',
              Privacy: 'privacy',
            },
          },
        },
      },
      CheckInReader: 'scan/check-in/:assignmentId',
      MemberReader: 'scan/member/:assignmentId/:kind(start|end)',
      TeamReader: 'scan/team/:siteId/:shift(morning|afternoon)',
      AbsenceReader: 'scan/absences/:roomId/:shift(morning|afternoon)',
      Uploads: 'uploads',
    },
  },
};
