import absences from './absences.json';
import access from './access.json';
import assignments from './assignments.json';
import common from './common.json';
import complaint from './complaint.json';
import envelopes from './envelopes.json';
import errors from './errors.json';
import privacy from './privacy.json';
import profile from './profile.json';
import reader from './reader.json';
import rooms from './rooms.json';
import sync from './sync.json';
import team from './team.json';
import validation from './validation.json';

export const translation = {
  absences,
  access,
  assignments,
  common,
  complaint,
  envelopes,
  errors,
  privacy,
  profile,
  reader,
  rooms,
  sync,
  team,
  validation,
};
