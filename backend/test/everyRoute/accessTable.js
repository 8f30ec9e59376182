// The status that each caller gets for a valid request about the owner's records. A new route needs a row here and a
// request in sampleRequests.js. scene.js says who the callers are.
const TABLE = `
                                 owner colleague creator manager otherManager admin outsider deactivated noToken
GET /health                        200    200      200     200       200       200    200        200       200
POST /auth/signup                  201    201      201     201       201       201    201        201       201
POST /auth/login                   200    200      200     200       200       200    200        200       200
POST /auth/reset-password          200    200      200     200       200       200    200        200       200
POST /auth/refresh                 200    200      200     200       200       200    200        200       200
POST /auth/logout                  204    204      204     204       204       204    204        204       204

GET /me                            200    200      200     200       200       200    200        403       401
PATCH /me                          200    200      200     200       200       200    200        403       401
POST /me/password                  204    204      204     204       204       204    204        403       401
GET /sync                          200    200      200     200       200       200    200        403       401
POST /devices                      204    204      204     204       204       204    204        403       401
DELETE /devices/:pushToken         204    204      204     204       204       204    204        403       401
GET /notifications                 200    200      200     200       200       200    200        403       401
POST /notifications/read           204    204      204     204       204       204    204        403       401

GET /tasks                         200    200      200     200       200       200    200        403       401
GET /tasks/:id                     200    200      200     200       200       200    404        403       401
POST /tasks                        201    201      201     201       201       201    400        403       401
PATCH /tasks/:id                   200    403      200     200       403       200    404        403       401
DELETE /tasks/:id                  204    403      204     204       403       204    404        403       401
POST /tasks/:id/restore            200    404      200     200       404       200    404        403       401
GET /activity-log                  200    403      200     200       403       200    404        403       401
GET /deleted-records               200    200      200     200       200       200    200        403       401

GET /goals                         200    200      200     200       200       200    200        403       401
GET /goals/:id                     200    404      404     200       404       200    404        403       401
POST /goals                        201    403      403     201       403       201    403        403       401
PATCH /goals/:id                   200    404      404     200       404       200    404        403       401
DELETE /goals/:id                  204    404      404     204       404       204    404        403       401
POST /goals/:id/restore            200    404      404     200       404       200    404        403       401
GET /users/:id/day-totals          200    404      404     200       404       200    404        403       401

GET /pipeline-items                200    200      200     200       200       200    200        403       401
GET /pipeline-items/:id            200    404      404     200       404       200    404        403       401
POST /pipeline-items               201    403      403     201       403       201    403        403       401
PATCH /pipeline-items/:id          200    404      404     200       404       200    404        403       401
DELETE /pipeline-items/:id         204    404      404     204       404       204    404        403       401
POST /pipeline-items/:id/restore   200    404      404     200       404       200    404        403       401
GET /stage-changes                 200    200      200     200       200       200    200        403       401

GET /production                    200    200      200     200       200       200    200        403       401
GET /production/:id                200    404      404     200       404       200    404        403       401
POST /production                   201    403      403     201       403       201    403        403       401
PATCH /production/:id              200    404      404     200       404       200    404        403       401
DELETE /production/:id             204    404      404     204       404       204    404        403       401
POST /production/:id/restore       200    404      404     200       404       200    404        403       401

GET /reports                       200    403      403     200       403       200    403        403       401
GET /team-overview                 403    403      403     200       403       200    404        403       401
GET /users/:id/one-on-one          403    403      403     200       403       200    403        403       401
GET /users/:id/handover            403    403      403     200       403       200    404        403       401
POST /users/:id/handover           403    403      403     200       403       200    404        403       401

POST /imports/preview              200    403      403     200       403       200    403        403       401
POST /imports                      201    403      403     201       403       201    403        403       401
GET /imports                       200    200      200     200       200       200    200        403       401
DELETE /imports/:id                204    404      404     204       404       204    404        403       401
GET /exports/:name                 200    200      200     200       200       200    200        403       401

GET /organization                  200    200      200     200       200       200    200        403       401
PATCH /organization                403    403      403     403       403       200    200        403       401
GET /users                         200    200      200     200       200       200    200        403       401
PATCH /users/:id                   403    403      403     403       403       200    404        403       401
POST /users/:id/reset-code         403    403      403     403       403       201    404        403       401
GET /teams                         200    200      200     200       200       200    200        403       401
POST /teams                        403    403      403     403       403       201    201        403       401
PATCH /teams/:id                   403    403      403     403       403       200    404        403       401
GET /activity-types                200    200      200     200       200       200    200        403       401
POST /activity-types               403    403      403     403       403       201    201        403       401
PATCH /activity-types/:id          403    403      403     403       403       200    404        403       401
GET /stages                        200    200      200     200       200       200    200        403       401
POST /stages                       403    403      403     403       403       201    201        403       401
PATCH /stages/:id                  403    403      403     403       403       200    404        403       401
GET /invites                       403    403      403     200       200       200    200        403       401
POST /invites                      403    403      403     201       403       201    400        403       401
DELETE /invites/:inviteCode        403    403      403     204       404       204    404        403       401
`;

const [header, ...rows] = TABLE.trim()
  .split(/\n+/)
  .map((line) => line.split(/ +/));

export const CALLERS = header;

// { "GET /tasks/:id": { owner: 200, ... }, ... }
export const ACCESS_TABLE = Object.fromEntries(
  rows.map(([method, path, ...statuses]) => [
    `${method} ${path}`,
    Object.fromEntries(CALLERS.map((caller, column) => [caller, Number(statuses[column])]))
  ])
);
