rules_version = '2';

// Whatever no rule allows is denied: every write to usageDays, supportRequests and
// transcriptSegments, and all access to top-level collections other than users.
// The sizes repeat core/limits.ts, and the tests in firestore/ check that the two agree.
service cloud.firestore {
  match /databases/{database}/documents/users/{userId} {

    // An ID token outlives its account by up to an hour.
    function isOwner() {
      return request.auth != null
        && request.auth.uid == userId
        && !exists(/databases/$(database)/documents/deletedUsers/$(userId));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isInstant(value) {
      return value is string
        && value.matches('.{10}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9][.][0-9]{3}Z')
        && isDate(value[0:10]);
    }

    // Rules have no loops, so the keys are joined and matched as one string. The split rejects a key
    // that contains the separator.
    function isMediaKeyList(keys, kind, maxCount) {
      return keys is list && keys.size() <= maxCount && (keys.size() == 0 || (
        keys.join(',').split(',') == keys
        && (keys.join(',') + ',').matches('(users/' + userId + '/' + kind + '/[A-Za-z0-9_-]{1,160}[.][a-z0-9]{1,5},)+')
      ));
    }

    function isSearchTokenList(tokens) {
      return tokens is list && tokens.size() <= 4000;
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.concat(['id', 'userId', 'createdAt']).toSet();
    }

    function isOwnedRecord(data, id) {
      return isId(id) && data.id == id && data.userId == userId && isInstant(data.createdAt);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function getSettingFields() {
      return ['assistantName', 'userCallName', 'language', 'timeZone', 'readRepliesAloud',
        'reviewBeforeSending', 'pushToken'];
    }

    function isValidProfile(data) {
      return isOwnedRecord(data, userId)
        && data.authSubject == userId
        && isText(data.assistantName, 1, 20)
        && isText(data.userCallName, 1, 20)
        && data.language in ['en', 'ko']
        && data.timeZone is string && data.timeZone.matches('[A-Za-z][A-Za-z0-9_/+-]{0,63}')
        && data.readRepliesAloud is bool
        && data.reviewBeforeSending is bool
        && (data.pushToken == null || isText(data.pushToken, 1, 4096));
    }

    // The profile. Only the server writes plan and premiumUntil, or deletes it.
    allow get: if isOwner();
    allow create: if isOwner()
      && hasExactly(request.resource.data, getSettingFields().concat(['authSubject']))
      && isValidProfile(request.resource.data);
    allow update: if isOwner() && changesOnly(getSettingFields()) && isValidProfile(request.resource.data);

    match /events/{id} {
      function hasValidDates(data) {
        return data.allDay
          ? isDate(data.startDate) && isDate(data.endDate) && data.startDate <= data.endDate
          : data.startDate == null && data.endDate == null;
      }

      function isValidEvent(data) {
        return hasExactly(data, ['title', 'start', 'end', 'allDay', 'startDate', 'endDate', 'location',
            'notes', 'reminderOffsetMin', 'reminderId', 'searchTokens'])
          && isOwnedRecord(data, id)
          && isText(data.title, 1, 200)
          && isInstant(data.start) && isInstant(data.end) && data.start <= data.end
          && data.allDay is bool && hasValidDates(data)
          && (data.location == null || isText(data.location, 0, 200))
          && (data.notes == null || isText(data.notes, 0, 2000))
          && data.reminderOffsetMin in [null, 5, 15, 30, 60]
          && (data.reminderId == null || isId(data.reminderId))
          && isSearchTokenList(data.searchTokens);
      }

      allow read, delete: if isOwner();
      allow create, update: if isOwner() && isValidEvent(request.resource.data);
    }

    match /reminders/{id} {
      function isValidReminder(data) {
        return hasExactly(data, ['text', 'fireAt', 'status', 'sourceEventId', 'searchTokens'])
          && isOwnedRecord(data, id)
          && isText(data.text, 1, 200)
          && isInstant(data.fireAt)
          && data.status in ['scheduled', 'sent', 'done', 'cancelled']
          && (data.sourceEventId == null || isId(data.sourceEventId))
          && isSearchTokenList(data.searchTokens);
      }

      allow read, delete: if isOwner();
      allow create, update: if isOwner() && isValidReminder(request.resource.data);
    }

    match /tasks/{id} {
      function isValidTask(data) {
        return hasExactly(data, ['title', 'priority', 'dueDate', 'notes', 'status', 'completedAt',
            'sourceMeetingId', 'searchTokens'])
          && isOwnedRecord(data, id)
          && isText(data.title, 1, 200)
          && data.priority in ['high', 'medium', 'low']
          && (data.dueDate == null || isDate(data.dueDate))
          && (data.notes == null || isText(data.notes, 0, 2000))
          && data.status in ['open', 'done']
          && (data.completedAt == null || isInstant(data.completedAt))
          && (data.sourceMeetingId == null || isId(data.sourceMeetingId))
          && isSearchTokenList(data.searchTokens);
      }

      allow read, delete: if isOwner();
      allow create, update: if isOwner() && isValidTask(request.resource.data);
    }

    match /diaryEntries/{id} {
      function isValidDiaryEntry(data) {
        return hasExactly(data, ['date', 'rawText', 'polishedText', 'mood', 'photoKeys', 'updatedAt',
            'searchTokens'])
          && isOwnedRecord(data, id)
          && isDate(data.date)
          && isText(data.rawText, 0, 10000)
          && isText(data.polishedText, 0, 20000)
          && data.mood in [null, 1, 2, 3, 4, 5]
          && isMediaKeyList(data.photoKeys, 'photos', 10)
          && isInstant(data.updatedAt)
          && isSearchTokenList(data.searchTokens);
      }

      allow read, delete: if isOwner();
      allow create: if isOwner() && isValidDiaryEntry(request.resource.data);
      allow update: if isOwner()
        && isValidDiaryEntry(request.resource.data)
        && request.resource.data.rawText == resource.data.rawText;
    }

    match /meetings/{id} {
      function getRecordingFields() {
        return ['title', 'startedAt', 'durationSec', 'audioKeys', 'status'];
      }

      function isUnprocessed(data) {
        return data.status in ['recording', 'uploading'];
      }

      function isValidRecording(data) {
        return isOwnedRecord(data, id)
          && isUnprocessed(data)
          && isText(data.title, 0, 200)
          && isInstant(data.startedAt)
          && data.durationSec is int && data.durationSec >= 0 && data.durationSec <= 10800
          && isMediaKeyList(data.audioKeys, 'audio', 200);
      }

      function hasEmptyResults(data) {
        let emptyResults = {'progress': 0, 'leaseExpiresAt': null, 'summary': null, 'keyPoints': [],
          'decisions': [], 'todos': [], 'error': null};
        return hasExactly(data, getRecordingFields().concat(emptyResults.keys()))
          && data.diff(emptyResults).changedKeys().size() == 0;
      }

      allow read, delete: if isOwner();
      allow create: if isOwner()
        && isValidRecording(request.resource.data)
        && hasEmptyResults(request.resource.data);
      allow update: if isOwner()
        && isUnprocessed(resource.data)
        && changesOnly(getRecordingFields())
        && isValidRecording(request.resource.data);
      // Once processing has begun, the owner can only rename the meeting.
      allow update: if isOwner() && changesOnly(['title']) && isText(request.resource.data.title, 0, 200);
    }

    match /messages/{id} {
      function isValidCardStates(cardStates) {
        return cardStates is map
          && cardStates.keys().join(',').matches('([0-9]{1,3},?){0,200}')
          && cardStates.values().hasOnly(['undone', 'overlapAccepted']);
      }

      allow read, delete: if isOwner();
      allow update: if isOwner()
        && changesOnly(['cardStates'])
        && isValidCardStates(request.resource.data.cardStates);
    }

    match /generatedImages/{id} {
      allow read, delete: if isOwner();
    }

    match /transcriptSegments/{id} {
      allow read: if isOwner();
    }

    match /usageDays/{id} {
      allow read: if isOwner();
    }

    match /supportRequests/{id} {
      allow read: if isOwner();
    }

    // One for each batch that the app has committed, so that a replayed batch is recognised.
    match /mutationReceipts/{id} {
      allow get: if isOwner();
      allow create: if isOwner()
        && isId(id)
        && request.resource.data.keys() == ['expiresAt']
        && request.resource.data.expiresAt is timestamp;
    }
  }
}
