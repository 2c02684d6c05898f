rules_version = '2';

// Everything that is not allowed here is denied. The limits repeat domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function getSession() {
      return get(/databases/$(database)/documents/sessions/$(request.auth.token.sessionId)).data;
    }

    function isLive(session) {
      return session.userId == request.auth.uid
        && !session.revoked
        && session.expiresAt > request.time;
    }

    function hasSession() {
      return request.auth != null && 'sessionId' in request.auth.token && isLive(getSession());
    }

    function hasRealtimeQuotes() {
      return hasSession() && getSession().realtimeQuotes;
    }

    function isOwner(userId) {
      return hasSession() && request.auth.uid == userId;
    }

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['formatVersion'])) && data.formatVersion == 1;
    }

    function isName(name) {
      return name is string && name.trim().size() >= 1 && name.size() <= 40;
    }

    function isIdList(ids) {
      return ids is list
        && ids.size() <= 50
        && ids.toSet().size() == ids.size()
        && (ids.size() == 0 || (
          (ids.join(',') + ',').matches('([A-Za-z0-9][A-Za-z0-9._-]{0,63},)+')
          // The round trip rejects elements that are not strings or that contain a comma.
          && ids.join(',').split(',') == ids
        ));
    }

    function isWatchlist(data) {
      return hasOnlyFields(data, ['name', 'securityIds'])
        && isName(data.name)
        && isIdList(data.securityIds);
    }

    function isAlert(data) {
      return hasOnlyFields(data, ['key', 'securityId', 'kind', 'threshold'])
        && data.key.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
        && isIdList([data.securityId])
        && data.kind in ['above', 'below', 'move']
        && data.threshold.matches('[0-9]{1,12}([.][0-9]{1,10})?')
        && float(data.threshold) > 0;
    }

    function isInboxSettings(data) {
      return hasOnlyFields(data, ['readAt', 'messageLanguage'])
        && (!('readAt' in data) || data.readAt.matches('[0-9-]{10}T[0-9:.]{12}Z'))
        && data.get('messageLanguage', null) in [null, 'he', 'en'];
    }

    match /sessions/{sessionId} {
      allow get: if hasSession() && request.auth.token.sessionId == sessionId;
    }

    match /detailQuotes/{securityId} {
      allow read: if hasRealtimeQuotes();
    }

    match /listQuotes/{securityId} {
      allow read: if hasRealtimeQuotes();
    }

    match /boards/realtime {
      allow get: if hasRealtimeQuotes();
    }

    match /delayedQuotes/{securityId} {
      allow read: if hasSession();
    }

    match /boards/delayed {
      allow get: if hasSession();
    }

    match /feedStatus/heartbeat {
      allow get: if hasSession();
    }

    match /users/{userId} {
      match /orders/{orderId} {
        allow read: if isOwner(userId);

        match /fills/{fillId} {
          allow read: if isOwner(userId);
        }
      }

      match /virtualPortfolios/{portfolioId} {
        allow read: if isOwner(userId);
        allow update: if isOwner(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['name'])
          && isName(request.resource.data.name);

        match /trades/{tradeId} {
          allow read: if isOwner(userId);
        }
      }

      // Rules cannot count documents, so numbered slots cap watchlists at 10 and alerts at 30.
      match /watchlists/{slot} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId)
          && slot.matches('[0-9]')
          && isWatchlist(request.resource.data);
      }

      match /alerts/{slot} {
        allow read, delete: if isOwner(userId);
        allow create: if isOwner(userId)
          && slot.matches('[12]?[0-9]')
          && isAlert(request.resource.data);
      }

      match /inbox/{itemId} {
        allow read: if isOwner(userId);
      }

      match /settings/inbox {
        allow get: if isOwner(userId);
        allow create, update: if isOwner(userId) && isInboxSettings(request.resource.data);
      }
    }
  }
}
