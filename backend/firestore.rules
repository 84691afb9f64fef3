rules_version = '2';

// Clients only read; every write goes through a callable. domain/permissions.ts mirrors these rules.
// Each distinct get() is a billed read: one for a user's own documents, two for all others.
service cloud.firestore {
  match /databases/{database}/documents {
    function isActiveAccount(staffUser) {
      return staffUser.authId == request.auth.uid && staffUser.active == true;
    }

    // An ID token outlives its revocation by up to an hour, but it names the email of its time.
    function isPreviousOwner(staffUser) {
      let email = staffUser.email.trim().lower();
      return request.auth.token.get('signInEmail', request.auth.token.get('email', email)) != email;
    }

    function isCaller(staffId) {
      let staffUser = get(/databases/$(database)/documents/staffUsers/$(staffId)).data;
      return isActiveAccount(staffUser) && !isPreviousOwner(staffUser);
    }

    function getGrant() {
      return get(/databases/$(database)/documents/staffGrants/$(request.auth.uid)).data;
    }

    function isOwner() {
      return request.auth != null && isCaller(resource.data.staffId);
    }

    function isStaff() {
      return request.auth != null && isCaller(getGrant().staffId);
    }

    function getScope() {
      return getGrant().sites[resource.data.siteId][resource.data.shift];
    }

    function hasActiveScope() {
      return isStaff() && request.time < getScope().expiresAt;
    }

    function canReadStaffDocument() {
      return isOwner() || (hasActiveScope() && (
        'coordinator' in getScope().roles
        || ('supervisor' in getScope().roles && resource.data.supervisorId == getGrant().staffId)
      ));
    }

    function canReadRoomRecord() {
      return hasActiveScope() && (
        'coordinator' in getScope().roles
        || resource.data.roomId in getScope().ownRoomIds.concat(getScope().teamRoomIds)
      );
    }

    match /staffUsers/{staffId} {
      allow read: if request.auth != null && isActiveAccount(resource.data);
    }

    // A listener on a grant that is not written yet must stay open.
    match /staffGrants/{authId} {
      allow get: if request.auth != null && request.auth.uid == authId
        && (resource == null || isOwner());
    }

    match /events/{eventId} {
      allow read: if isStaff() && eventId in getGrant().eventIds;
    }

    match /sites/{siteId} {
      allow read: if isStaff() && siteId in getGrant().sites;
    }

    // An assignment that names a missing room must not fail the query for the other rooms.
    match /rooms/{roomId} {
      allow read: if isStaff() && (resource.data.siteId in getGrant().sites
        || !exists(/databases/$(database)/documents/rooms/$(roomId)));
    }

    match /assignments/{assignmentId} {
      allow read: if resource.data.status == 'confirmed' && canReadStaffDocument();
    }

    match /checkIns/{assignmentId} {
      allow read: if canReadStaffDocument();
    }

    match /workLogs/{assignmentId} {
      allow read: if canReadStaffDocument();
    }

    match /absenceReports/{recordId} {
      allow read: if canReadRoomRecord();
    }

    match /envelopeReceipts/{recordId} {
      allow read: if canReadRoomRecord();
    }
  }
}
