rules_version = '2';

// Everything is denied unless a rule below allows it. The schemas in domain/records define the fields, and
// functions/rules/schemaAgreement.emulator.test.ts fails when these rules disagree with them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isId(value) {
      return value is string && value.matches('^[A-Za-z0-9][A-Za-z0-9-]{0,63}$');
    }
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }
    function isName(value) {
      return isText(value, 60) && value.trim().size() > 0;
    }
    function isElementId(value) {
      return isText(value, 160) && value.size() > 0;
    }
    function isCalendarDate(value) {
      return value is string && value.matches('^\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])$');
    }
    function isInstant(value) {
      return value is string && value.matches('^\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}(\\.\\d{1,9})?Z$');
    }
    function isIntegerFrom(value, minimum) {
      return value is int && value >= minimum;
    }
    function isOptionalTime(value) {
      return value == null || isIntegerFrom(value, 0);
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().toSet() == fieldNames.toSet();
    }
    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /accounts/{accountId} {
      // Deleting the Account document ends all access, even for a token that has not expired.
      function isOwner() {
        return request.auth != null && request.auth.uid == accountId
          && exists(/databases/$(database)/documents/accounts/$(accountId));
      }
      function getRecordPath(collection, id) {
        return /databases/$(database)/documents/accounts/$(accountId)/$(collection)/$(id);
      }
      function hasTombstone(id) {
        return exists(getRecordPath('tombstones', id));
      }
      function isLiveRecord(collection, id) {
        return isId(id) && exists(getRecordPath(collection, id)) && !hasTombstone(id);
      }
      function isUnchangedOrLive(field, collection) {
        return !(field in getChangedFields()) || isLiveRecord(collection, request.resource.data[field]);
      }
      function canWrite(id) {
        return isOwner() && request.resource.data.updatedAt == request.time && !hasTombstone(id);
      }
      function canCreate(id, fieldNames) {
        let data = request.resource.data;
        return canWrite(id) && hasExactFields(data, fieldNames.concat(['id', 'createdAt', 'updatedAt']))
          && isId(id) && data.id == id && isInstant(data.createdAt);
      }
      function canUpdate(id, editableFieldNames) {
        return canWrite(id) && getChangedFields().hasOnly(editableFieldNames.concat(['updatedAt']));
      }

      // Only the server writes the Account, with its plan and quota.
      allow get: if isOwner();

      match /{collection}/{id} {
        allow read: if isOwner() && collection in [
          'skaterProfiles', 'activities', 'media', 'trackingPaths', 'elements', 'segments', 'programs', 'programItems',
          'rehearsals', 'musicFiles', 'studioExports', 'feedback', 'tombstones'
        ];
        // The tombstone comes first, because its trigger frees the record's objects and deletes its children.
        allow delete: if isOwner() && getAfter(getRecordPath('tombstones', id)).data.collection == collection;
      }

      match /tombstones/{id} {
        function isValid(data) {
          return hasExactFields(data, ['id', 'collection', 'updatedAt'])
            && isId(id) && data.id == id && data.updatedAt == request.time
            && data.collection in [
              'skaterProfiles', 'activities', 'media', 'segments', 'programs', 'programItems', 'rehearsals',
              'musicFiles', 'studioExports'
            ];
        }
        allow create: if isOwner() && isValid(request.resource.data);
        allow update: if isOwner() && isValid(request.resource.data) && getChangedFields().hasOnly(['updatedAt']);
      }

      match /skaterProfiles/{id} {
        function isValid(data) {
          return data.accountId == accountId && isName(data.name);
        }
        allow create: if canCreate(id, ['accountId', 'name']) && isValid(request.resource.data);
        allow update: if canUpdate(id, ['name']) && isValid(request.resource.data);
      }

      match /activities/{id} {
        function getFieldNames() {
          return ['skaterId', 'date', 'title', 'notes'];
        }
        function isValid(data) {
          return isCalendarDate(data.date) && isText(data.title, 80) && isText(data.notes, 4000);
        }
        allow create: if canCreate(id, getFieldNames()) && isValid(request.resource.data)
          && isLiveRecord('skaterProfiles', request.resource.data.skaterId);
        allow update: if canUpdate(id, getFieldNames()) && isValid(request.resource.data)
          && isUnchangedOrLive('skaterId', 'skaterProfiles');
      }

      match /media/{id} {
        function isValid(data) {
          return data.kind in ['video', 'photo']
            && data.contentType in [
              'video/mp4', 'video/quicktime', 'image/jpeg', 'image/png', 'image/heic', 'image/webp'
            ]
            && (data.fileName == null || isText(data.fileName, 255))
            && isIntegerFrom(data.bytes, 0) && isOptionalTime(data.durationMs)
            && isIntegerFrom(data.width, 1) && isIntegerFrom(data.height, 1)
            && (data.frameRate == null || (data.frameRate is number && data.frameRate > 0))
            && isInstant(data.capturedAt)
            && (data.trackingPathRevision == null || isId(data.trackingPathRevision));
        }
        function isAwaitingUpload(data) {
          return data.uploadState == 'pending' && data.objectKey == null && data.thumbKey == null;
        }
        allow create: if canCreate(id, [
            'activityId', 'kind', 'contentType', 'fileName', 'bytes', 'durationMs', 'width', 'height', 'frameRate',
            'capturedAt', 'trackingPathRevision', 'uploadState', 'objectKey', 'thumbKey'
          ])
          && isValid(request.resource.data) && isAwaitingUpload(request.resource.data)
          && isLiveRecord('activities', request.resource.data.activityId);
        allow update: if canUpdate(id, ['activityId', 'trackingPathRevision']) && isValid(request.resource.data)
          && isUnchangedOrLive('activityId', 'activities');
      }

      // A tracking path has the id of its Media, and is replaced as a whole.
      match /trackingPaths/{id} {
        function isValid(data) {
          return data.source in ['tap', 'auto'] && isText(data.encodedSamples, 400000);
        }
        allow create, update: if canCreate(id, ['source', 'encodedSamples']) && isValid(request.resource.data)
          && isLiveRecord('media', id);
      }

      match /elements/{id} {
        function isValid(data) {
          return data.accountId == accountId && isText(data.code, 12) && isName(data.name)
            && data.category in ['jump', 'spin', 'step', 'choreo', 'other']
            && data.isCustom == true && data.isArchived is bool;
        }
        allow create: if canCreate(id, ['accountId', 'code', 'name', 'category', 'isCustom', 'isArchived'])
          && isValid(request.resource.data);
        allow update: if canUpdate(id, ['code', 'name', 'category', 'isArchived']) && isValid(request.resource.data);
      }

      match /segments/{id} {
        function getEditableFieldNames() {
          return [
            'startMs', 'endMs', 'elementId', 'source', 'comment', 'outcome', 'detectedKind', 'takeoffMs', 'landingMs',
            'isAirTimeEstimated'
          ];
        }
        function isValid(data) {
          return isIntegerFrom(data.startMs, 0) && isIntegerFrom(data.endMs, data.startMs + 300)
            && (data.elementId == null || isElementId(data.elementId))
            && data.source in ['auto', 'manual'] && isText(data.comment, 1000)
            && data.outcome in [null, 'clean', 'twoFooted', 'stepOut', 'underRotated', 'popped', 'fall', 'needsWork']
            && data.detectedKind in [null, 'jump', 'spin', 'other']
            && isOptionalTime(data.takeoffMs) && isOptionalTime(data.landingMs) && data.isAirTimeEstimated is bool;
        }
        function endsWithinVideo(data) {
          return data.endMs <= get(getRecordPath('media', data.mediaId)).data.durationMs;
        }
        allow create: if canCreate(id, getEditableFieldNames().concat(['mediaId'])) && isValid(request.resource.data)
          && isLiveRecord('media', request.resource.data.mediaId) && endsWithinVideo(request.resource.data);
        allow update: if canUpdate(id, getEditableFieldNames()) && isValid(request.resource.data)
          && (!('endMs' in getChangedFields()) || endsWithinVideo(request.resource.data));
      }

      // Only the server creates a Program, because their number depends on the plan.
      match /programs/{id} {
        function isValid(data) {
          return isName(data.name) && data.type in ['short', 'free'] && isIntegerFrom(data.programStartMs, 0)
            && data.category in [null, 'juniorWomen', 'juniorMen', 'seniorWomen', 'seniorMen'];
        }
        allow update: if canUpdate(id, ['name', 'type', 'referenceMediaId', 'category', 'programStartMs'])
          && isValid(request.resource.data) && isUnchangedOrLive('referenceMediaId', 'media');
      }

      match /programItems/{id} {
        function getEditableFieldNames() {
          return ['order', 'elementId', 'musicStartMs', 'musicEndMs', 'planned', 'level'];
        }
        function isValid(data) {
          return data.order is int && isElementId(data.elementId)
            && isIntegerFrom(data.musicStartMs, 0) && isIntegerFrom(data.musicEndMs, data.musicStartMs + 1)
            && data.planned is bool && data.level in [null, 'B', '1', '2', '3', '4'];
        }
        allow create: if canCreate(id, getEditableFieldNames().concat(['programId'])) && isValid(request.resource.data)
          && isLiveRecord('programs', request.resource.data.programId);
        allow update: if canUpdate(id, getEditableFieldNames()) && isValid(request.resource.data);
      }

      match /rehearsals/{id} {
        function isValid(data) {
          return data.manualOffsetMs == null || data.manualOffsetMs is int;
        }
        function isAwaitingMatch(data) {
          return data.state == 'queued' && data.offsetMs == null && data.matchConfidence == null
            && data.speedRatio == null && data.anchorMs == null && data.unmatchedReason == null;
        }
        allow create: if canCreate(id, [
            'programId', 'mediaId', 'manualOffsetMs', 'state', 'offsetMs', 'matchConfidence', 'speedRatio', 'anchorMs',
            'unmatchedReason'
          ])
          && isValid(request.resource.data) && isAwaitingMatch(request.resource.data)
          && isLiveRecord('programs', request.resource.data.programId)
          && isLiveRecord('media', request.resource.data.mediaId);
        allow update: if canUpdate(id, ['manualOffsetMs']) && isValid(request.resource.data);
      }
    }
  }
}
