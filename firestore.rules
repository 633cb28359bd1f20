rules_version = '2';

// A client writes only documents that it owns. Group data carries roles and counts, so only Cloud Functions
// write it. Every operation that is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only the emailed code leads to a custom token.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getOwnMembership(groupId) {
      return get(/databases/$(database)/documents/memberships/$(groupId + '_' + request.auth.uid)).data;
    }

    function isActiveMember(groupId) {
      return isSignedIn() && getOwnMembership(groupId).status == 'active';
    }

    function canReadGroupData(groupId) {
      return isActiveMember(groupId)
        && get(/databases/$(database)/documents/groups/$(groupId)).data.deletedAt == null;
    }

    function canReadAdminData(groupId) {
      return canReadGroupData(groupId) && getOwnMembership(groupId).role == 'admin';
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Deleting a missing document succeeds, so that a repeated delete is not an error.
    function canDeleteOwnDocument() {
      return isSignedIn() && (resource == null || isUser(resource.data.userId));
    }

    match /terms/{version} {
      allow read: if isSignedIn();
    }

    match /users/{userId} {
      // What normalizeSingleLineText returns, with 1-40 code points: trimmed, free of control, zero-width and
      // direction override characters, and not only blank ones. size() would count an emoji twice.
      function isValidDisplayName(name) {
        return name is string
          && name == name.trim()
          && name.matches('[^\\p{Cc}\\p{Zl}\\p{Zp}\\x{ad}\\x{200b}\\x{202a}-\\x{202e}\\x{2060}-\\x{2069}\\x{feff}]{1,40}')
          && !name.matches('[\\p{Z}\\p{Cf}\\x{34f}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{fe00}-\\x{fe0f}\\x{ffa0}]*');
      }

      function isValidSportList(sports) {
        return sports is list
          && sports.hasOnly(['tennis', 'pickleball', 'badminton', 'tableTennis', 'squash'])
          && sports.size() == sports.toSet().size();
      }

      function isNewerPublishedVersion(version) {
        return version is int
          && version > resource.data.termsVersionAccepted
          && exists(/databases/$(database)/documents/terms/$(string(version)));
      }

      // A document can lack a toggle that was added after its creation, so only the changed keys are checked.
      function isValidNotificationSettings(settings) {
        let changes = settings.diff(resource.data.notificationSettings);
        return changes.affectedKeys().hasOnly(['newSession', 'sessionChanges', 'reminders', 'onMyWay', 'sessionMessages', 'urgentEmail', 'sessionEmail'])
          && changes.removedKeys().size() == 0
          && settings.values().hasOnly([true, false]);
      }

      // Rules cannot loop, so the items are checked as one string.
      function isValidBlockList(userIds) {
        return userIds is list && userIds.size() <= 200 && userIds.join(',').matches('([\\w-]{1,128},?)*') && userIds.join('').size() <= 200 * 128;
      }

      function isValidUserUpdate(user, changedFields) {
        return changedFields.hasOnly(['displayName', 'sports', 'termsVersionAccepted', 'notificationSettings', 'blockedUserIds'])
          && (!('blockedUserIds' in changedFields) || isValidBlockList(user.blockedUserIds))
          && (!('displayName' in changedFields) || isValidDisplayName(user.displayName))
          && (!('sports' in changedFields) || isValidSportList(user.sports))
          && (!('termsVersionAccepted' in changedFields) || isNewerPublishedVersion(user.termsVersionAccepted))
          && (!('notificationSettings' in changedFields) || isValidNotificationSettings(user.notificationSettings));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidUserUpdate(request.resource.data, getChangedFields());

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && getChangedFields().hasOnly(['readAt'])
          && request.resource.data.readAt is timestamp;
      }
    }

    match /devices/{deviceId} {
      function isShortString(value, maxLength) {
        return value is string && value.size() > 0 && value.size() <= maxLength;
      }

      // The ID token of a deleted account stays valid for up to an hour, hence the check of `users`.
      function isValidOwnDevice(device) {
        return isUser(device.userId)
          && deviceId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}')
          && device.keys().hasOnly(['userId', 'pushInterestIds', 'platform', 'registeredAt'])
          && device.get('registeredAt', request.time) == request.time
          && isShortString(device.platform, 20)
          && device.pushInterestIds is list
          && device.pushInterestIds.size() == 1
          && isShortString(device.pushInterestIds[0], 1024)
          && exists(/databases/$(database)/documents/users/$(request.auth.uid));
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isValidOwnDevice(request.resource.data);
      allow update: if isUser(resource.data.userId) && isValidOwnDevice(request.resource.data);
      allow delete: if canDeleteOwnDocument();

      match /messages/{messageId} {
        allow read: if isUser(resource.data.userId);
        allow delete: if canDeleteOwnDocument();
      }
    }

    // Stays readable after `deletedAt` is set, so that the app can tell members why the group is gone.
    match /groups/{groupId} {
      allow get: if isActiveMember(groupId);
    }

    match /memberships/{membershipId} {
      // Lets a listener on the user's own membership see that the request was declined.
      allow get: if isSignedIn() && resource == null && membershipId.matches('.+_' + request.auth.uid);
      allow read: if isUser(resource.data.userId);
      allow read: if resource.data.status == 'active' && canReadGroupData(resource.data.groupId);
      allow read: if canReadAdminData(resource.data.groupId);
    }

    match /rosters/{groupId} {
      allow get: if canReadGroupData(groupId);
    }

    match /invites/{code} {
      allow read: if canReadAdminData(resource.data.groupId);
    }

    match /emailInvites/{inviteId} {
      allow read: if isUser(resource.data.userId) && resource.data.status == 'open' && canReadGroupData(resource.data.groupId);
    }

    match /venues/{venueId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }

    match /sessions/{sessionId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }

    match /rsvps/{rsvpId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }

    match /sessionMessages/{messageId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }

    match /polls/{pollId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }

    match /rounds/{roundId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }

    match /onMyWay/{recordId} {
      allow read: if canReadGroupData(resource.data.groupId);
    }
  }
}
