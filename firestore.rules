rules_version = '2';

// Everything is denied unless a rule below allows it. A client writes only documents that it owns, and only
// the listed fields. Account status comes from users/{uid}, not from a claim, so a suspension holds at once.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getAccount() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isVerified() {
      return request.auth != null && getAccount().status == 'verified';
    }

    function isVerifiedCaller(userId) {
      return isCaller(userId) && getAccount().status == 'verified';
    }

    function isUnsuspendedCaller(userId) {
      return isCaller(userId) && getAccount().status != 'suspended';
    }

    function getMembership(orgId) {
      return get(/databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid)).data;
    }

    function isMember(orgId) {
      return isVerified() && getMembership(orgId).status == 'accepted';
    }

    function isCoordinator(orgId) {
      return isMember(orgId) && getMembership(orgId).role == 'coordinator';
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isUnchanged(field) {
      return !(field in request.resource.data.diff(resource.data).affectedKeys());
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function parseDate(value) {
      return timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10]));
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && parseDate(value) is timestamp;
    }

    function isOptionalDate(value) {
      return value == null || isDate(value);
    }

    function isTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isCoordinate(lat, lon) {
      return math.abs(lat) <= 90 && math.abs(lon) <= 180;
    }

    function isRadius(value) {
      return value is int && value >= 5 && value <= 100;
    }

    function isCellList(value) {
      return value is list && value.size() <= 19 && value.join(',').matches('([0-9b-z]{3,5},?){0,19}');
    }

    function getShiftTypes() {
      return ['practice_day', 'evening', 'night', 'weekend', 'other'];
    }

    match /users/{userId} {
      function isValidSettings(settings) {
        return settings.keys().hasOnly(['notifications', 'isFindable', 'travelRadiusKm', 'travelGeohashes'])
          && settings.notifications.keys().hasOnly(['alerts', 'matching', 'chat', 'organisation', 'reminders'])
          && settings.notifications.values().hasOnly([true, false])
          && settings.isFindable is bool
          && isRadius(settings.travelRadiusKm)
          && isCellList(settings.travelGeohashes);
      }

      function isValidBilling(billing) {
        return billing == null || (
          billing.keys().hasOnly(['businessName', 'address', 'postcode', 'place', 'kvkNumber', 'iban'])
          && isOptionalText(billing.businessName, 100)
          && isOptionalText(billing.address, 100)
          && isOptionalText(billing.postcode, 10)
          && isOptionalText(billing.place, 100)
          && (billing.kvkNumber == null || billing.kvkNumber.matches('[0-9]{8}'))
          && (billing.iban == null || billing.iban.matches('[A-Z]{2}[0-9]{2}[A-Z0-9]{10,30}'))
        );
      }

      function isValidUpdate(user) {
        return changesOnly(['homeLat', 'homeLon', 'homePlace', 'phone', 'locale', 'settings', 'billing'])
          && isCoordinate(user.homeLat, user.homeLon)
          && isText(user.homePlace, 100)
          && (isUnchanged('phone') || user.phone == null || user.phone.matches('[+]?[0-9]{8,15}'))
          && (isUnchanged('locale') || user.locale in ['nl', 'en'])
          && (isUnchanged('settings') || isValidSettings(user.settings))
          && (isUnchanged('billing') || isValidBilling(user.billing));
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId) && resource.data.status != 'suspended' && isValidUpdate(request.resource.data);
    }

    match /profiles/{userId} {
      allow get: if isUnsuspendedCaller(userId) || isVerified();
      allow update: if isUnsuspendedCaller(userId)
        && changesOnly(['practiceName', 'placeName', 'bio'])
        && isOptionalText(request.resource.data.practiceName, 100)
        && isText(request.resource.data.placeName, 100)
        && isOptionalText(request.resource.data.bio, 1000);
    }

    match /shifts/{shiftId} {
      function hasEmptyServerFields(shift) {
        return shift.status == 'open'
          && shift.responseCount == 0
          && [shift.organisationId, shift.rosterEntryId, shift.post, shift.matchedUserId, shift.matchedUserName,
              shift.cancelledAt, shift.partialMatch].hasOnly([null])
          && [shift.createdAt, shift.updatedAt].hasOnly([request.time]);
      }

      // Rules have no time zones: today is bounded with the winter offset, and the form checks it exactly.
      function hasValidPeriod(shift) {
        let today = (request.time + duration.value(1, 'h')).date();
        return isDate(shift.date)
          && parseDate(shift.date) >= today
          && parseDate(shift.date) <= today + duration.value(732, 'd')
          && isTime(shift.start)
          && isTime(shift.end)
          && (shift.end > shift.start || shift.end == '00:00' || (shift.type == 'night' && shift.end != shift.start));
      }

      function hasValidLocation(shift) {
        return isText(shift.practiceName, 100)
          && isText(shift.placeName, 100)
          && isOptionalText(shift.postcode, 4)
          && isOptionalText(shift.address, 100)
          && isCoordinate(shift.lat, shift.lon)
          && shift.geohashes.join(',').matches('[0-9b-z]{3},[0-9b-z]{4},[0-9b-z]{5}');
      }

      function isValidNewShift(shift) {
        return shift.keys().hasOnly([
            'posterId', 'posterName', 'practiceName', 'placeName', 'postcode', 'address', 'lat', 'lon', 'geohashes',
            'type', 'date', 'start', 'end', 'rateText', 'notes', 'seriesId', 'seriesSize', 'status', 'responseCount',
            'organisationId', 'rosterEntryId', 'post', 'matchedUserId', 'matchedUserName', 'partialMatch',
            'cancelledAt', 'createdAt', 'updatedAt'
          ])
          && shiftId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,59}')
          && (shift.seriesId == null || shift.seriesId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,59}'))
          && shift.seriesSize is int && shift.seriesSize >= 1 && shift.seriesSize <= 60
          && shift.posterName == getAccount().name
          && shift.type in getShiftTypes()
          && isOptionalText(shift.rateText, 60)
          && isOptionalText(shift.notes, 1000)
          && hasValidPeriod(shift)
          && hasValidLocation(shift)
          && hasEmptyServerFields(shift);
      }

      function isOnOffer(shift) {
        return shift.status == 'open' && (shift.organisationId == null || isMember(shift.organisationId));
      }

      function hasResponded() {
        return exists(/databases/$(database)/documents/responses/$(shiftId + '_' + request.auth.uid));
      }

      allow read: if isVerified() && (
        isCaller(resource.data.posterId)
        || isCaller(resource.data.matchedUserId)
        || isOnOffer(resource.data)
        || isCoordinator(resource.data.organisationId)
      );
      allow get: if isVerified() && (resource == null || hasResponded());
      allow create: if isVerifiedCaller(request.resource.data.posterId) && isValidNewShift(request.resource.data);
    }

    match /responses/{responseId} {
      allow read: if isVerifiedCaller(resource.data.userId)
        || isVerifiedCaller(resource.data.posterId)
        || isCoordinator(resource.data.organisationId);
    }

    match /notifications/{notificationId} {
      allow read: if isUnsuspendedCaller(resource.data.userId);
      allow update: if isUnsuspendedCaller(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }

    match /memberships/{membershipId} {
      allow read: if isVerifiedCaller(resource.data.userId) || isCoordinator(resource.data.orgId);
    }

    match /rosterEntries/{entryId} {
      allow read: if resource.data.status == 'published'
        && (isVerifiedCaller(resource.data.userId) || isMember(resource.data.orgId));
      allow read: if isCoordinator(resource.data.orgId);
    }

    match /organisations/{orgId} {
      allow read: if isVerified();

      match /private/billing {
        allow get: if isCoordinator(orgId);
      }
    }

    match /invoices/{invoiceId} {
      allow read: if isVerifiedCaller(resource.data.userId) || isCoordinator(resource.data.orgId);
    }

    match /reregForms/{formId} {
      function isOptionalHourCount(value) {
        return value == null || (value is number && value >= 0 && value <= 8784);
      }

      function hasValidAnswers(form) {
        return isOptionalHourCount(form.hoursWorked)
          && form.answers.keys().hasOnly(['standbyHours', 'trainingHours', 'hasPeerReview', 'remarks', 'isDeclared'])
          && isOptionalHourCount(form.answers.standbyHours)
          && isOptionalHourCount(form.answers.trainingHours)
          && form.answers.hasPeerReview in [true, false, null]
          && isOptionalText(form.answers.remarks, 1000)
          && form.answers.isDeclared is bool;
      }

      function isValidNewForm(form) {
        return form.keys().hasOnly([
            'orgId', 'userId', 'userName', 'year', 'hoursWorked', 'answers', 'status', 'reviewRemark', 'submittedAt',
            'reviewedAt'
          ])
          && form.year is int && form.year >= 2000 && form.year <= request.time.year() + 1
          && formId == form.orgId + '_' + form.userId + '_' + string(form.year)
          && form.userName == getAccount().name
          && form.status == 'draft'
          && [form.reviewRemark, form.submittedAt, form.reviewedAt].hasOnly([null]);
      }

      function isWrittenByMember(form) {
        return isCaller(form.userId) && isMember(form.orgId) && hasValidAnswers(form);
      }

      allow read: if isVerifiedCaller(resource.data.userId)
        || (resource.data.status in ['submitted', 'approved', 'returned'] && isCoordinator(resource.data.orgId));
      allow create: if isWrittenByMember(request.resource.data) && isValidNewForm(request.resource.data);
      allow update: if isWrittenByMember(request.resource.data)
        && resource.data.status in ['draft', 'returned']
        && changesOnly(['hoursWorked', 'answers']);
    }

    match /invites/{code} {
      allow read: if isVerifiedCaller(resource.data.inviterId);
    }

    match /documents/{documentId} {
      allow read: if isUnsuspendedCaller(resource.data.userId);
      allow update: if isUnsuspendedCaller(resource.data.userId)
        && changesOnly(['title', 'expiresOn'])
        && isText(request.resource.data.title, 100)
        && isOptionalDate(request.resource.data.expiresOn);

      match /versions/{versionId} {
        allow read: if isUnsuspendedCaller(get(/databases/$(database)/documents/documents/$(documentId)).data.userId);
      }
    }

    match /savedFilters/{filterId} {
      // The id ends in a slot number from 0 to 19, which limits a user to 20 filters.
      function isOwnSlot() {
        return isVerifiedCaller(filterId.split('_')[0]) && filterId.matches('[^_]+_1?[0-9]');
      }

      function isValidFilter(filter) {
        return filter.keys().hasOnly([
            'userId', 'nameText', 'placeName', 'lat', 'lon', 'radiusKm', 'dateFrom', 'dateTo', 'types', 'notify',
            'geohashes', 'usesHomeLocation'
          ])
          && isCaller(filter.userId)
          && isOptionalText(filter.nameText, 100)
          && isText(filter.placeName, 100)
          && isCoordinate(filter.lat, filter.lon)
          && isRadius(filter.radiusKm)
          && isOptionalDate(filter.dateFrom)
          && isOptionalDate(filter.dateTo)
          && filter.types.size() <= 5 && filter.types.hasOnly(getShiftTypes())
          && filter.notify is bool
          && filter.usesHomeLocation is bool
          && isCellList(filter.geohashes);
      }

      allow read: if isVerifiedCaller(resource.data.userId);
      allow create, update: if isOwnSlot() && isValidFilter(request.resource.data);
      allow delete: if isOwnSlot();
    }

    match /availability/{availabilityId} {
      function isValidAvailability(day) {
        return day.keys().hasOnly(['userId', 'date', 'status', 'dayParts'])
          && isDate(day.date)
          && availabilityId == day.userId + '_' + day.date
          && day.status in ['available', 'busy']
          && day.dayParts.size() <= 3 && day.dayParts.hasOnly(['day', 'evening', 'night']);
      }

      allow list: if isVerifiedCaller(resource.data.userId);
      allow get, delete: if isVerifiedCaller(availabilityId.split('_')[0]);
      allow create, update: if isVerifiedCaller(request.resource.data.userId)
        && isValidAvailability(request.resource.data);
    }

    match /chatThreads/{threadId} {
      // A thread's id is its two members' ids.
      function isThreadMember() {
        return isVerified() && request.auth.uid in threadId.split('_');
      }

      allow get: if isThreadMember();
      allow list: if isVerified() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function isValidMessage(message) {
          return message.keys().hasOnly(['senderId', 'text', 'createdAt'])
            && isCaller(message.senderId)
            && isText(message.text, 4000)
            && message.createdAt == request.time;
        }

        allow read: if isThreadMember();
        allow create: if isThreadMember()
          && exists(/databases/$(database)/documents/chatThreads/$(threadId))
          && isValidMessage(request.resource.data);
      }
    }
  }
}
