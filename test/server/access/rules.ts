// Who may call what. This is stated apart from the contracts, so that a slip in
// one of them shows. A route that is missing here fails the access test.

const ANYONE = `
  GET /health
  GET /auth/open
  POST /auth/link
  POST /auth/verify
  GET /policies/{name}
  GET /contact
  POST /account/deleted
  GET /account/delete
  POST /account/delete
  GET /account/confirm-deletion
  POST /account/confirm-deletion
  POST /billing/notifications/{store}
  POST /watch/pairing
`;

const THE_APP = `
  DELETE /account
  GET /account
  PATCH /account
  GET /account/export
  GET /ads
  GET /alerts
  GET /alerts/{id}
  POST /alerts/{id}/answer
  POST /auth/sign-out
  GET /billing
  POST /billing/receipts
  DELETE /blocks/{id}
  PUT /blocks/{id}
  POST /check-ins
  GET /circle
  POST /circle/invites
  POST /circle/invites/{id}/accept
  DELETE /circle/links/{id}
  GET /circle/live/{id}
  POST /circle/messages
  GET /circle/messages/{id}
  GET /coach/messages
  POST /coach/messages
  POST /coach/messages/{id}/report
  GET /coach/review
  GET /coach/usage
  DELETE /connections/sports_watch
  GET /connections/sports_watch
  POST /connections/sports_watch
  DELETE /connections/watch_companion
  GET /connections/watch_companion
  POST /connections/watch_companion
  GET /events
  POST /events
  POST /events/join
  GET /events/{id}
  PUT /events/{id}
  POST /events/{id}/end
  POST /events/{id}/join
  POST /events/{id}/leave
  DELETE /events/{id}/participants/{userId}
  GET /events/{id}/standings
  DELETE /followers/{id}
  PUT /followers/{id}
  DELETE /following/{id}
  PUT /following/{id}
  POST /goals
  GET /imports
  GET /inbox
  POST /inbox/read
  GET /inbox/unread
  POST /media
  GET /media/{key}
  GET /pdf/plan
  GET /pdf/report
  GET /people
  GET /people/counts
  GET /people/{list}
  GET /plan
  GET /plan/archive
  GET /plan/sources
  POST /plan/edits
  GET /progress
  GET /progress/{year}
  POST /races
  POST /reports
  GET /stories
  POST /stories
  DELETE /stories/{id}
  PUT /stories/{id}/like
  GET /workouts
  GET /workouts/by-date
  DELETE /workouts/{id}
  GET /workouts/{id}
  PATCH /workouts/{id}
  GET /workouts/{id}/gpx
  GET /workouts/{id}/route
  GET /yoga/routines
`;

const each = (routes, rule) =>
  Object.fromEntries(
    routes
      .trim()
      .split(/\n */)
      .map(route => [route, rule]),
  );

export const RULES = {
  ...each(ANYONE, 'anyone'),
  ...each(THE_APP, ['app']),
  'POST /workouts': ['app', 'watch'],
  'GET /watch/today': ['watch'],
  'POST /imports': ['app', 'import'],
};
