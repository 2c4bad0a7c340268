openapi: 3.0.3
info:
  title: Hometime API
  version: 1.0.0
  description: |
    The backend of the delegate, parent and staff apps.

    - Send `Authorization: Bearer <token>` on every route that is not marked public. A 401 means
      that the session has ended; a dependency failure is always a 503.
    - Every error body is an `Error`. Branch on `code`. Show `message`, which follows
      `Accept-Language` (`en` or `es`). A defect in the server is a 500 `internalError`.
    - A resource of another delegate, family or school is a 404.
    - JSON bodies are limited to 64 KB. Whitespace around each string is removed before
      validation. An unknown property is a 400.
    - A phone number needs its country code, may contain any usual punctuation, and is returned
      in E.164 form.
    - A paged list takes `limit` and `cursor`, and returns `nextCursor`, which is null on the last
      page.
servers:
  - url: /
security:
  - bearerToken: []
tags:
  - { name: auth, description: Sign-in and sessions for all three roles. }
  - { name: delegate, description: Needs a delegate's token. }
  - { name: parent, description: Needs a parent's token. }
  - { name: staff, description: Needs a staff member's token. }
  - { name: admin, description: Needs the token of a staff member whose role is `admin`. }
  - { name: public, description: Needs no token. }

paths:
  /auth/code:
    post:
      tags: [auth]
      operationId: sendSignInCode
      summary: Text a 6-digit sign-in code
      description: |
        The code lasts 10 minutes, allows 5 tries and works for any role. A resend leaves earlier
        codes usable. A number gets one code every 30 seconds while its last code is unused, and
        10 codes a day. 503 means that the SMS gateway did not accept the message; that attempt
        does not count against the limits.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInCodeRequest" }
      responses:
        "204": { description: The gateway accepted the message. }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /auth/verify:
    post:
      tags: [auth]
      operationId: signInDelegate
      summary: Sign in as a delegate
      description: |
        Creates the account on first use, with the language of `Accept-Language`. Ends the
        number's previous delegate session and rotates the secrets of its active passes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInRequest" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DelegateSession" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/CodeRefused" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /parent/auth/verify:
    post:
      tags: [auth]
      operationId: signInParent
      summary: Sign in as a parent
      description: Ends the number's previous parent session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInRequest" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SessionToken" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/CodeRefused" }
        "403":
          description: |
            `forbidden`: the code was correct, but no school lists the number as a parent.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/auth/verify:
    post:
      tags: [auth]
      operationId: signInStaff
      summary: Sign in as a staff member
      description: Ends the number's previous staff session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SignInRequest" }
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SessionToken" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/CodeRefused" }
        "403":
          description: |
            `forbidden`: the code was correct, but no school lists the number as staff.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /auth/refresh:
    post:
      tags: [auth]
      operationId: refreshToken
      summary: Get a new token for the same session
      description: A token lasts 180 days. The old token stays valid until its own expiry.
      responses:
        "200":
          description: The new token.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SessionToken" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /auth/session:
    delete:
      tags: [auth]
      operationId: signOut
      summary: End the session and delete its device token
      responses:
        "204": { description: Every token of the session is now invalid. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "503": { $ref: "#/components/responses/Unavailable" }

  /me:
    get:
      tags: [delegate]
      operationId: getDelegate
      summary: Get the account
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delegate" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    put:
      tags: [delegate]
      operationId: updateDelegate
      summary: Change the given settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DelegateUpdate" }
      responses:
        "200":
          description: The updated account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delegate" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "503": { $ref: "#/components/responses/Unavailable" }
    delete:
      tags: [delegate]
      operationId: deleteDelegate
      summary: Delete the account
      description: Revokes its active passes and removes its selfie. Pickups are kept.
      responses:
        "204": { description: The account is deleted. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /me/selfie:
    put:
      tags: [delegate]
      operationId: uploadSelfie
      summary: Set or retake the selfie
      description: |
        At most 10 MB, 25 megapixels and 10 uploads a day. A retake sets `isSelfieUnverified` on
        every pass and texts the parents who issued the active ones.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [selfie]
              properties:
                selfie: { type: string, format: binary, description: A JPEG or PNG image. }
      responses:
        "200":
          description: The account with its new `selfieUrl`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Delegate" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidImage`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /selfies/{id}:
    get:
      tags: [delegate, parent, staff]
      operationId: getSelfie
      summary: Download the image behind a `selfieUrl`
      description: |
        Available to its owner, to a parent whose active pass the owner holds, and to a staff
        member with an unexpired scan of the owner. Anyone else gets a 404.
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "200":
          description: An upright JPEG of at most 1,024 px.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "404": { $ref: "#/components/responses/NotFound" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /me/device:
    put:
      tags: [delegate]
      operationId: registerDevice
      summary: Register the session's APNs or FCM token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeviceRegistration" }
      responses:
        "204": { description: Pushes now go to this token. }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /passes:
    get:
      tags: [delegate]
      operationId: listPasses
      summary: List every accepted pass that the delegate has not removed, newest first
      responses:
        "200":
          description: The wallet.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PassList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /passes/{id}:
    get:
      tags: [delegate]
      operationId: getPass
      summary: Get one pass and its latest pickup
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "200":
          description: The pass.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PassDetail" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "503": { $ref: "#/components/responses/Unavailable" }
    delete:
      tags: [delegate]
      operationId: removePass
      summary: Remove a pass from the wallet
      description: |
        An active pass is revoked with reason `removed`; one that has ended is only hidden.
        Safe to repeat.
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "204": { description: The pass has left the wallet. }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /passes/{id}/secret:
    get:
      tags: [delegate]
      operationId: getPassSecret
      summary: Get the key that signs the pass's QR
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "200":
          description: The current secret.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PassSecret" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403":
          description: "`selfieRequired`, or `forbidden` for another role."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "404": { $ref: "#/components/responses/NotFound" }
        "409":
          description: "`passNotActive`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /invitations:
    get:
      tags: [delegate]
      operationId: listInvitations
      summary: List the invitations sent by SMS that this number can still accept
      responses:
        "200":
          description: The invitations, newest first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/InvitationList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /invitations/{token}:
    get:
      tags: [delegate]
      operationId: getInvitation
      summary: Preview an invitation
      description: |
        This route, accept and decline refuse with the first code that applies: `notFound`,
        `wrongNumber`, `passRevoked`, `alreadyAccepted`, `invitationDeclined`, `invitationExpired`.
      parameters:
        - $ref: "#/components/parameters/InvitationToken"
      responses:
        "200":
          description: An invitation that can be accepted.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Invitation" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/InvitationForbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "409": { $ref: "#/components/responses/InvitationAnswered" }
        "410": { $ref: "#/components/responses/InvitationExpired" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /invitations/{token}/accept:
    post:
      tags: [delegate]
      operationId: acceptInvitation
      summary: Accept an invitation
      parameters:
        - $ref: "#/components/parameters/InvitationToken"
      responses:
        "200":
          description: The active pass.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pass" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/InvitationForbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "409": { $ref: "#/components/responses/InvitationAnswered" }
        "410": { $ref: "#/components/responses/InvitationExpired" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /invitations/{token}/decline:
    post:
      tags: [delegate]
      operationId: declineInvitation
      summary: Decline an invitation
      parameters:
        - $ref: "#/components/parameters/InvitationToken"
      responses:
        "204": { description: The pass is revoked with reason `declined`. }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/InvitationForbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "409": { $ref: "#/components/responses/InvitationAnswered" }
        "410": { $ref: "#/components/responses/InvitationExpired" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /pickups:
    get:
      tags: [delegate]
      operationId: listPickups
      summary: List the delegate's pickups, newest first
      parameters:
        - $ref: "#/components/parameters/PageLimit"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PickupList" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /events:
    get:
      tags: [delegate]
      operationId: streamEvents
      summary: Open the WebSocket of live events
      description: |
        Send an `EventAuthentication` within 10 seconds. Every message from the server is an
        `Event`, the first of type `ready`. Events are not replayed, so refetch after each
        `ready`. Close code 4401 means that the session is invalid or has ended, and 1013 that the
        client should reconnect. A client message is limited to 4 KB.
      security: []
      responses:
        "101": { description: The connection is now a WebSocket. }
        "400": { $ref: "#/components/responses/InvalidRequest" }

  /parent/families:
    get:
      tags: [parent]
      operationId: listParentFamilies
      summary: List the families that have this number as a parent
      responses:
        "200":
          description: The families.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ParentFamilyList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /parent/passes:
    get:
      tags: [parent]
      operationId: listParentPasses
      summary: List the passes of the parent's families, newest first
      responses:
        "200":
          description: The passes, in every state.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ParentPassList" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    post:
      tags: [parent]
      operationId: issuePass
      summary: Issue a pass and its invitation
      description: A family can issue 100 invitations a day. Each request creates a new pass.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PassRequest" }
      responses:
        "201":
          description: The pending pass and its link.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/IssuedPass" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404":
          description: "`notFound`: none of `childIds` is a child of this parent."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: |
            `invalidPhone`, or `invalidPass` for a wrong child count, children of different families
            or an impossible validity window.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "429": { $ref: "#/components/responses/RateLimited" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /parent/passes/{id}/revoke:
    post:
      tags: [parent]
      operationId: revokePass
      summary: Revoke a pass in any state
      description: |
        Any parent of the family can revoke. No release succeeds once this has returned. A pass
        that is already revoked is returned unchanged.
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "200":
          description: The revoked pass.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pass" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /parent/pickups:
    get:
      tags: [parent]
      operationId: listParentPickups
      summary: List the pickups of the parent's families, newest first
      parameters:
        - $ref: "#/components/parameters/PageLimit"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PickupList" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }

  /staff/me:
    get:
      tags: [staff]
      operationId: getStaffProfile
      summary: Get the signed-in staff member and their school
      responses:
        "200":
          description: The staff member and the school.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffProfile" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/scans:
    get:
      tags: [staff]
      operationId: listScans
      summary: List the school's scans, refusals included, newest first
      parameters:
        - $ref: "#/components/parameters/PageLimit"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ScanList" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    post:
      tags: [staff]
      operationId: scanPass
      summary: Validate a QR
      description: A scan releases nobody. It lasts 5 minutes, for the identity check.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ScanRequest" }
      responses:
        "201":
          description: The pass is valid now.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Scan" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: |
            The first that applies of `invalidQr`, `wrongSchool`, `passRevoked`, `passUsed`,
            `passExpired`, `passNotYetValid`, `staleSecret`, `qrExpired`,
            `orangePassDuringRegularHours` and `alreadyReleased`. `passUsed` and `alreadyReleased`
            include the earlier `pickup`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/pickups:
    get:
      tags: [staff]
      operationId: listSchoolPickups
      summary: List the school's pickups, newest first
      parameters:
        - $ref: "#/components/parameters/PageLimit"
        - $ref: "#/components/parameters/PageCursor"
        - name: reviewState
          in: query
          schema: { $ref: "#/components/schemas/ReviewState" }
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PickupList" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    post:
      tags: [staff]
      operationId: recordPickup
      summary: Record the identity check of a scan
      description: |
        Hand the children over only after a 200 or 201 whose `identityCheck` is `passed`.
        `scanId` is the idempotency key, so repeat the request after a timeout or a 503. A
        `failed` check releases nobody and is never refused with a 422.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/PickupRequest" }
      responses:
        "200":
          description: An earlier identical request recorded this pickup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pickup" }
        "201":
          description: The pickup is recorded.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pickup" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404":
          description: "`notFound`: `scanId` is not an accepted scan by this staff member."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "409":
          description: |
            `scanAlreadyRecorded`: the included `pickup` has the other `identityCheck`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: |
            The first that applies of `scanExpired`, `passRevoked`, `passUsed`, `passExpired`,
            `staleSecret` and `alreadyReleased`. `passUsed` and `alreadyReleased` include the
            earlier `pickup`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/pickups/{id}/review:
    put:
      tags: [staff]
      operationId: reviewPickup
      summary: Clear or escalate a pickup
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ReviewRequest" }
      responses:
        "200":
          description: The reviewed pickup.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Pickup" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "503": { $ref: "#/components/responses/Unavailable" }

  /staff/school:
    get:
      tags: [admin]
      operationId: getSchool
      summary: Get the school's settings
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SchoolSettings" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    patch:
      tags: [admin]
      operationId: updateSchool
      summary: Change the given settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SchoolUpdate" }
      responses:
        "200":
          description: The updated settings.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SchoolSettings" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/members:
    get:
      tags: [admin]
      operationId: listStaffMembers
      summary: List the school's staff, oldest first
      parameters:
        - $ref: "#/components/parameters/PageLimit"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffMemberList" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    post:
      tags: [admin]
      operationId: createStaffMember
      summary: Register a staff member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/StaffMemberRequest" }
      responses:
        "201":
          description: The staff member, who can now sign in.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/StaffMember" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "409":
          description: "`phoneInUse`: the number is already staff at this or another school."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/members/{id}:
    delete:
      tags: [admin]
      operationId: removeStaffMember
      summary: Remove a staff member and end their session
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "204": { description: The staff member is removed. Their pickups are kept. }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "409":
          description: "`lastAdministrator`: the school would have no administrator left."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/families:
    get:
      tags: [admin]
      operationId: listFamilies
      summary: List the school's families, oldest first
      parameters:
        - $ref: "#/components/parameters/PageLimit"
        - $ref: "#/components/parameters/PageCursor"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/FamilyList" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "503": { $ref: "#/components/responses/Unavailable" }
    post:
      tags: [admin]
      operationId: createFamily
      summary: Register a family
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FamilyRequest" }
      responses:
        "201":
          description: The family, whose parents can now sign in.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Family" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/families/{id}:
    patch:
      tags: [admin]
      operationId: updateFamily
      summary: Rename a family or replace its parents
      description: |
        A number that is left out of `parents` loses access to the family, and the pending and
        active passes that it issued are revoked with reason `school`.
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/FamilyUpdate" }
      responses:
        "200":
          description: The updated family.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Family" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "422":
          description: "`invalidPhone`"
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "503": { $ref: "#/components/responses/Unavailable" }
    delete:
      tags: [admin]
      operationId: removeFamily
      summary: Remove a family
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "204": { description: Its pending and active passes are revoked. Its pickups are kept. }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/families/{id}/children:
    post:
      tags: [admin]
      operationId: createChild
      summary: Add a child to a family
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChildRequest" }
      responses:
        "201":
          description: The child.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Child" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/children/{id}:
    patch:
      tags: [admin]
      operationId: updateChild
      summary: Change the given fields of a child
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChildUpdate" }
      responses:
        "200":
          description: The updated child.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Child" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "503": { $ref: "#/components/responses/Unavailable" }
    delete:
      tags: [admin]
      operationId: removeChild
      summary: Remove a child
      parameters:
        - $ref: "#/components/parameters/ResourceId"
      responses:
        "204":
          description: Pending and active passes that list the child are revoked. Pickups are kept.
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /staff/rotations:
    post:
      tags: [admin]
      operationId: rotateSecrets
      summary: Replace the secret of one pass, or of every active pass of the school
      description: A phone that is offline shows a refused QR until it reconnects.
      requestBody:
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RotationRequest" }
      responses:
        "200":
          description: The number of active passes that have a new secret.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RotationResult" }
        "400": { $ref: "#/components/responses/InvalidRequest" }
        "401": { $ref: "#/components/responses/Unauthorized" }
        "403": { $ref: "#/components/responses/Forbidden" }
        "404": { $ref: "#/components/responses/NotFound" }
        "413": { $ref: "#/components/responses/PayloadTooLarge" }
        "503": { $ref: "#/components/responses/Unavailable" }

  /invite/{token}:
    get:
      tags: [public]
      operationId: getInvitationPage
      summary: The page behind an invitation link
      description: Opens the app or links to the stores. It does not look the token up.
      security: []
      parameters:
        - $ref: "#/components/parameters/InvitationToken"
      responses:
        "200":
          description: The page.
          content:
            text/html:
              schema: { type: string }
        "404": { $ref: "#/components/responses/NotFound" }
  /.well-known/apple-app-site-association:
    get:
      tags: [public]
      operationId: getAppleAppSiteAssociation
      summary: The iOS universal link file
      security: []
      responses:
        "200":
          description: The file.
          content:
            application/json:
              schema: { type: object }
        "404": { $ref: "#/components/responses/NotFound" }
  /.well-known/assetlinks.json:
    get:
      tags: [public]
      operationId: getAssetLinks
      summary: The Android app link file
      security: []
      responses:
        "200":
          description: The file.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        "404": { $ref: "#/components/responses/NotFound" }
  /healthz:
    get:
      tags: [public]
      operationId: getHealth
      summary: Liveness probe
      security: []
      responses:
        "204": { description: The process is running. }
  /readyz:
    get:
      tags: [public]
      operationId: getReadiness
      summary: Readiness probe
      security: []
      responses:
        "204": { description: PostgreSQL answers. }
        "503": { $ref: "#/components/responses/Unavailable" }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ResourceId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    InvitationToken:
      name: token
      in: path
      required: true
      description: The last path segment of an invitation link.
      schema: { type: string }
    PageLimit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }

  responses:
    InvalidRequest:
      description: "`invalidRequest`: the request violates the schema at `field`."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Unauthorized:
      description: |
        `unauthorized`: the token is missing, invalid or expired, or its session has ended.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    Forbidden:
      description: "`forbidden`: the session has the wrong role."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    NotFound:
      description: "`notFound`: the resource does not exist or has another owner."
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    PayloadTooLarge:
      description: "`payloadTooLarge`"
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    RateLimited:
      description: "`rateLimited`"
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
      headers:
        Retry-After:
          description: Seconds until the limit allows another request.
          required: true
          schema: { type: integer, minimum: 1 }
    Unavailable:
      description: |
        `unavailable`: a dependency failed. The request may or may not have taken effect.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    CodeRefused:
      description: |
        `wrongCode` with `triesLeft` from 4 to 0, or `codeExpired` with `triesLeft` 0 when the
        number has no usable code.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InvitationForbidden:
      description: |
        `wrongNumber` (also with `wrongNumber: true`), `passRevoked`, or `forbidden` for another
        role.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InvitationAnswered:
      description: "`alreadyAccepted` or `invitationDeclined`"
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
    InvitationExpired:
      description: "`invitationExpired`"
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }

  schemas:
    Error:
      x-go-name: ErrorResponse
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: Text for the user. }
        field:
          type: string
          description: The refused property or parameter, such as `children.0.firstName`.
        triesLeft: { type: integer, minimum: 0, description: With `wrongCode` and `codeExpired`. }
        wrongNumber: { type: boolean, description: True with the code `wrongNumber`. }
        pickup: { $ref: "#/components/schemas/Pickup" }
    ErrorCode:
      type: string
      enum:
        - invalidRequest
        - unauthorized
        - forbidden
        - notFound
        - payloadTooLarge
        - rateLimited
        - internalError
        - unavailable
        - invalidPhone
        - wrongCode
        - codeExpired
        - invalidImage
        - selfieRequired
        - passNotActive
        - wrongNumber
        - alreadyAccepted
        - invitationDeclined
        - invitationExpired
        - invalidPass
        - invalidQr
        - wrongSchool
        - passRevoked
        - passUsed
        - passExpired
        - passNotYetValid
        - staleSecret
        - qrExpired
        - orangePassDuringRegularHours
        - alreadyReleased
        - scanExpired
        - scanAlreadyRecorded
        - phoneInUse
        - lastAdministrator

    Name:
      type: string
      description: One line of text in any script.
      minLength: 1
      maxLength: 100
      pattern: '^[^\x00-\x1F\x7F]*$'
    Label:
      type: string
      description: One line of text in any script, which may be empty.
      maxLength: 100
      pattern: '^[^\x00-\x1F\x7F]*$'
    LastInitial:
      type: string
      description: May be empty. A trailing period is removed, so clients add their own.
      maxLength: 100
      pattern: '^[^\x00-\x1F\x7F]*$'
    Phone:
      type: string
      description: A number with its country code. Responses hold it in E.164 form.
      example: "+14155550123"
    TimeOfDay:
      type: string
      description: "`HH:MM` in the school's time zone."
      pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$"
    Language: { type: string, enum: [en, es] }
    Platform: { type: string, enum: [ios, android] }

    SignInCodeRequest:
      type: object
      additionalProperties: false
      required: [phone]
      properties:
        phone: { $ref: "#/components/schemas/Phone" }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [phone, code]
      properties:
        phone: { $ref: "#/components/schemas/Phone" }
        code: { type: string, description: Six digits. Spaces and hyphens are ignored. }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    DelegateSession:
      type: object
      required: [token, delegate]
      properties:
        token: { type: string }
        delegate: { $ref: "#/components/schemas/Delegate" }

    Delegate:
      type: object
      required:
        - id
        - phone
        - displayName
        - selfieUrl
        - selfieCapturedAt
        - biometricLock
        - language
        - createdAt
      properties:
        id: { type: string, format: uuid }
        phone: { $ref: "#/components/schemas/Phone" }
        displayName: { $ref: "#/components/schemas/Label" }
        selfieUrl:
          type: string
          nullable: true
          description: A server-relative path that needs a Bearer token and changes with a retake.
        selfieCapturedAt: { type: string, format: date-time, nullable: true }
        biometricLock: { type: boolean }
        language: { $ref: "#/components/schemas/Language" }
        createdAt: { type: string, format: date-time }
    DelegateUpdate:
      type: object
      additionalProperties: false
      properties:
        biometricLock: { type: boolean }
        displayName: { $ref: "#/components/schemas/Name" }
        language: { $ref: "#/components/schemas/Language" }
    DeviceRegistration:
      type: object
      additionalProperties: false
      required: [platform, token]
      properties:
        platform: { $ref: "#/components/schemas/Platform" }
        token: { type: string, minLength: 1, maxLength: 2048, pattern: "^[!-~]*$" }

    School:
      type: object
      required:
        - id
        - name
        - timezone
        - regularHoursStart
        - regularHoursEnd
        - schoolDays
        - closedDates
        - address
        - phone
      properties:
        id: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Name" }
        timezone: { type: string, description: An IANA time zone name. }
        regularHoursStart: { $ref: "#/components/schemas/TimeOfDay" }
        regularHoursEnd: { $ref: "#/components/schemas/TimeOfDay" }
        schoolDays: { $ref: "#/components/schemas/SchoolDays" }
        closedDates: { $ref: "#/components/schemas/ClosedDates" }
        address: { type: string, description: Empty when unset. }
        phone: { type: string, description: "E.164, or empty when unset." }
    SchoolDays:
      type: array
      description: ISO weekdays; 1 is Monday.
      maxItems: 7
      items: { type: integer, minimum: 1, maximum: 7 }
    ClosedDates:
      type: array
      description: Local dates on which the whole day is off-hours.
      maxItems: 400
      items: { type: string, format: date, pattern: "^[1-9]" }
    SchoolSettings:
      allOf:
        - $ref: "#/components/schemas/School"
        - type: object
          required: [rotationIntervalDays]
          properties:
            rotationIntervalDays:
              type: integer
              nullable: true
              description: Days between scheduled rotations; null when they are off.
    SchoolUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: "#/components/schemas/Name" }
        timezone: { type: string, maxLength: 100, description: An IANA time zone name. }
        regularHoursStart: { $ref: "#/components/schemas/TimeOfDay" }
        regularHoursEnd: { $ref: "#/components/schemas/TimeOfDay" }
        schoolDays: { $ref: "#/components/schemas/SchoolDays" }
        closedDates: { $ref: "#/components/schemas/ClosedDates" }
        address: { type: string, maxLength: 300, pattern: '^[^\x00]*$' }
        phone: { type: string, description: An empty string clears it. }
        rotationIntervalDays:
          type: integer
          nullable: true
          minimum: 1
          maximum: 365
          description: Null turns scheduled rotation off.
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true

    Child:
      type: object
      required: [id, firstName, lastInitial, classLabel]
      properties:
        id: { type: string, format: uuid }
        firstName: { $ref: "#/components/schemas/Name" }
        lastInitial: { $ref: "#/components/schemas/LastInitial" }
        classLabel: { $ref: "#/components/schemas/Label" }
    ChildRequest:
      type: object
      additionalProperties: false
      required: [firstName, lastInitial, classLabel]
      properties:
        firstName: { $ref: "#/components/schemas/Name" }
        lastInitial: { $ref: "#/components/schemas/LastInitial" }
        classLabel: { $ref: "#/components/schemas/Label" }
    ChildUpdate:
      type: object
      additionalProperties: false
      properties:
        firstName: { $ref: "#/components/schemas/Name" }
        lastInitial: { $ref: "#/components/schemas/LastInitial" }
        classLabel: { $ref: "#/components/schemas/Label" }
    Parent:
      type: object
      additionalProperties: false
      required: [name, phone]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        phone: { $ref: "#/components/schemas/Phone" }
    Parents:
      type: array
      description: Each number appears once.
      minItems: 1
      maxItems: 10
      items: { $ref: "#/components/schemas/Parent" }
    Family:
      type: object
      required: [id, parentDisplayName, parents, children]
      properties:
        id: { type: string, format: uuid }
        parentDisplayName: { $ref: "#/components/schemas/Name" }
        parents: { $ref: "#/components/schemas/Parents" }
        children: { type: array, items: { $ref: "#/components/schemas/Child" } }
    FamilyRequest:
      type: object
      additionalProperties: false
      required: [parentDisplayName, parents, children]
      properties:
        parentDisplayName: { $ref: "#/components/schemas/Name" }
        parents: { $ref: "#/components/schemas/Parents" }
        children:
          type: array
          maxItems: 50
          items: { $ref: "#/components/schemas/ChildRequest" }
    FamilyUpdate:
      type: object
      additionalProperties: false
      properties:
        parentDisplayName: { $ref: "#/components/schemas/Name" }
        parents: { $ref: "#/components/schemas/Parents" }
    FamilyList:
      type: object
      required: [families, nextCursor]
      properties:
        families: { type: array, items: { $ref: "#/components/schemas/Family" } }
        nextCursor: { type: string, nullable: true }
    ParentFamily:
      type: object
      required: [id, parentDisplayName, school, children]
      properties:
        id: { type: string, format: uuid }
        parentDisplayName: { $ref: "#/components/schemas/Name" }
        school: { $ref: "#/components/schemas/School" }
        children: { type: array, items: { $ref: "#/components/schemas/Child" } }
    ParentFamilyList:
      type: object
      required: [families]
      properties:
        families: { type: array, items: { $ref: "#/components/schemas/ParentFamily" } }

    StaffRole: { type: string, enum: [gate, admin] }
    StaffMember:
      type: object
      required: [id, name, phone, role]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: "#/components/schemas/Name" }
        phone: { $ref: "#/components/schemas/Phone" }
        role: { $ref: "#/components/schemas/StaffRole" }
    StaffMemberRequest:
      type: object
      additionalProperties: false
      required: [name, phone, role]
      properties:
        name: { $ref: "#/components/schemas/Name" }
        phone: { $ref: "#/components/schemas/Phone" }
        role: { $ref: "#/components/schemas/StaffRole" }
    StaffMemberList:
      type: object
      required: [members, nextCursor]
      properties:
        members: { type: array, items: { $ref: "#/components/schemas/StaffMember" } }
        nextCursor: { type: string, nullable: true }
    StaffProfile:
      type: object
      required: [member, school]
      properties:
        member: { $ref: "#/components/schemas/StaffMember" }
        school: { $ref: "#/components/schemas/School" }

    PassType:
      type: string
      description: |
        `blue`: standing, one child. `red`: one pickup, one child. `orange`: one off-hours pickup,
        one child. `indigo`: standing, 2 to 10 children of one family.
      enum: [blue, red, orange, indigo]
    PassState:
      type: string
      description: An accepted pass is `active` even before its `validFrom`.
      enum: [pending, active, used, revoked, expired]
    RevocationReason:
      type: string
      enum: [parent, declined, removed, accountDeleted, school]
    PassFamily:
      type: object
      required: [id, parentDisplayName]
      properties:
        id: { type: string, format: uuid }
        parentDisplayName: { $ref: "#/components/schemas/Name" }
    Pass:
      type: object
      required:
        - id
        - type
        - state
        - validFrom
        - validUntil
        - rotationEpoch
        - revokedAt
        - revocationReason
        - lastPickupAt
        - updatedAt
        - delegateName
        - issuerName
        - isSelfieUnverified
        - family
        - school
        - children
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/PassType" }
        state: { $ref: "#/components/schemas/PassState" }
        validFrom: { type: string, format: date-time }
        validUntil:
          type: string
          format: date-time
          nullable: true
          description: The first instant at which the pass is no longer valid.
        rotationEpoch: { type: integer, description: Increases each time the secret is replaced. }
        revokedAt: { type: string, format: date-time, nullable: true }
        revocationReason:
          nullable: true
          allOf: [{ $ref: "#/components/schemas/RevocationReason" }]
        lastPickupAt:
          type: string
          format: date-time
          nullable: true
          description: The latest release. A failed identity check does not set it.
        updatedAt:
          type: string
          format: date-time
          description: Advances by at least one millisecond with every change.
        delegateName: { type: string, description: The delegate's name as the parent typed it. }
        issuerName: { type: string, description: The name of the inviting parent. }
        isSelfieUnverified:
          type: boolean
          description: |
            True until this school has passed an identity check against the delegate's current
            selfie. Staff then ask for photo ID. In an `Invitation` it describes the caller.
        family: { $ref: "#/components/schemas/PassFamily" }
        school: { $ref: "#/components/schemas/School" }
        children: { type: array, items: { $ref: "#/components/schemas/Child" } }
    PassList:
      type: object
      required: [passes, serverTime]
      properties:
        passes: { type: array, items: { $ref: "#/components/schemas/Pass" } }
        serverTime: { type: string, format: date-time }
    PassDetail:
      type: object
      required: [pass, latestPickup, serverTime]
      properties:
        pass: { $ref: "#/components/schemas/Pass" }
        latestPickup:
          description: Includes failed identity checks.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Pickup" }]
          x-go-type: Pickup
        serverTime: { type: string, format: date-time }
    PassSecret:
      description: |
        The QR holds the JSON text `{"p": passId, "d": delegateId, "w": windowIndex, "h": signature}`.
        `windowIndex` is the number floor(unixSeconds / 30). `signature` is the first 16 hex
        characters of HMAC-SHA256 over `<passId>|<windowIndex>`, keyed with the decoded `secret`.
      type: object
      required: [secret, rotationEpoch]
      properties:
        secret: { type: string, pattern: "^[0-9a-f]{64}$" }
        rotationEpoch: { type: integer }
    PassRequest:
      type: object
      additionalProperties: false
      required: [type, childIds, delegatePhone, delegateName, sentVia]
      properties:
        type: { $ref: "#/components/schemas/PassType" }
        childIds: { type: array, items: { type: string, format: uuid }, x-go-name: ChildIDs }
        delegatePhone: { $ref: "#/components/schemas/Phone" }
        delegateName: { $ref: "#/components/schemas/Name" }
        sentVia: { $ref: "#/components/schemas/SentVia" }
        validFrom: { type: string, format: date-time, nullable: true, description: Defaults to now. }
        validUntil:
          type: string
          format: date-time
          nullable: true
          description: Later than both now and `validFrom`. Without it the pass has no end.
    IssuedPass:
      type: object
      required: [pass, invitation]
      properties:
        pass: { $ref: "#/components/schemas/Pass" }
        invitation: { $ref: "#/components/schemas/InvitationLink" }
    ParentPass:
      allOf:
        - $ref: "#/components/schemas/Pass"
        - type: object
          required: [invitationState, selfieUrl]
          properties:
            invitationState: { $ref: "#/components/schemas/InvitationState" }
            selfieUrl:
              type: string
              nullable: true
              description: Null unless the pass is active and the delegate has a selfie.
            delegatePhone:
              type: string
              description: The invited number. Present only for the parent who issued the pass.
    ParentPassList:
      type: object
      required: [passes]
      properties:
        passes: { type: array, items: { $ref: "#/components/schemas/ParentPass" } }
    RotationRequest:
      type: object
      additionalProperties: false
      properties:
        passId: { type: string, format: uuid }
    RotationResult:
      type: object
      required: [rotatedPassCount]
      properties:
        rotatedPassCount: { type: integer }

    SentVia:
      type: string
      description: With `sms` the server also texts the link and lists it in `GET /invitations`.
      enum: [link, sms]
    InvitationState: { type: string, enum: [pending, accepted, declined, expired] }
    InvitationLink:
      type: object
      required: [token, url, expiresAt]
      properties:
        token: { type: string, pattern: "^[A-Za-z0-9]{32}$" }
        url: { type: string, description: "`<PUBLIC_URL>/invite/<token>`" }
        expiresAt:
          type: string
          format: date-time
          description: After 7 days or at the pass's `validUntil`, whichever is sooner.
    Invitation:
      type: object
      required: [token, expiresAt, pass]
      properties:
        token: { type: string, pattern: "^[A-Za-z0-9]{32}$" }
        expiresAt: { type: string, format: date-time }
        pass: { $ref: "#/components/schemas/Pass" }
    InvitationList:
      type: object
      required: [invitations]
      properties:
        invitations: { type: array, items: { $ref: "#/components/schemas/Invitation" } }

    ScanRequest:
      type: object
      additionalProperties: false
      required: [qrPayload]
      properties:
        qrPayload: { type: string, description: "The text of the QR, unchanged." }
    ScanDelegate:
      type: object
      required: [name, selfieUrl, selfieCapturedAt]
      properties:
        name: { type: string, description: The name that the parent typed. }
        selfieUrl: { type: string, nullable: true }
        selfieCapturedAt: { type: string, format: date-time, nullable: true }
    Scan:
      type: object
      required: [id, expiresAt, pass, delegate, flaggedOffHours, pickupsToday]
      properties:
        id: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
        pass: { $ref: "#/components/schemas/Pass" }
        delegate: { $ref: "#/components/schemas/ScanDelegate" }
        flaggedOffHours: { type: boolean }
        pickupsToday:
          type: array
          description: |
            Pickups of these children on the school's local day, on any pass, newest first.
            Includes failed identity checks.
          items: { $ref: "#/components/schemas/Pickup" }
    ScanLogEntry:
      type: object
      required: [id, at, staffId, passId, delegateName, refusalCode]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        staffId: { type: string, format: uuid }
        passId:
          type: string
          format: uuid
          nullable: true
          description: Null, like `delegateName`, for `invalidQr` and `wrongSchool`.
        delegateName: { type: string, nullable: true }
        refusalCode:
          description: Null for an accepted scan.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/ErrorCode" }]
    ScanList:
      type: object
      required: [scans, nextCursor]
      properties:
        scans: { type: array, items: { $ref: "#/components/schemas/ScanLogEntry" } }
        nextCursor: { type: string, nullable: true }

    IdentityCheck: { type: string, enum: [passed, failed] }
    ReviewState:
      type: string
      description: An off-hours pickup and a failed identity check start as `pending`.
      enum: [none, pending, cleared, escalated]
    PickupRequest:
      type: object
      additionalProperties: false
      required: [scanId, identityCheck]
      properties:
        scanId: { type: string, format: uuid }
        identityCheck: { $ref: "#/components/schemas/IdentityCheck" }
    ReviewRequest:
      type: object
      additionalProperties: false
      required: [reviewState]
      properties:
        reviewState: { type: string, enum: [cleared, escalated], x-go-type: ReviewState }
    Pickup:
      description: Names are as they were at the time. Only `reviewState` ever changes.
      type: object
      required:
        - id
        - passId
        - childIds
        - staffId
        - schoolId
        - at
        - identityCheck
        - flaggedOffHours
        - reviewState
        - passType
        - children
        - schoolName
        - schoolTimezone
        - delegateName
      properties:
        id: { type: string, format: uuid }
        passId: { type: string, format: uuid }
        childIds: { type: array, items: { type: string, format: uuid }, x-go-name: ChildIDs }
        staffId: { type: string, format: uuid }
        schoolId: { type: string, format: uuid }
        at: { type: string, format: date-time }
        identityCheck: { $ref: "#/components/schemas/IdentityCheck" }
        flaggedOffHours: { type: boolean }
        reviewState: { $ref: "#/components/schemas/ReviewState" }
        passType: { $ref: "#/components/schemas/PassType" }
        children: { type: array, items: { $ref: "#/components/schemas/Child" } }
        schoolName: { type: string }
        schoolTimezone: { type: string }
        delegateName: { type: string }
    PickupList:
      type: object
      required: [pickups, nextCursor]
      properties:
        pickups: { type: array, items: { $ref: "#/components/schemas/Pickup" } }
        nextCursor: { type: string, nullable: true }

    EventAuthentication:
      description: The client's first message on `/events`.
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [auth] }
        token: { type: string, description: A delegate's token. }
    Event:
      description: A message from the server on `/events`.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, pass.updated, pickup.recorded, invitation.created] }
        passId: { type: string, format: uuid, description: "With `pass.updated`, like `state`." }
        state: { $ref: "#/components/schemas/PassState" }
        pickupId:
          type: string
          format: uuid
          description: With `pickup.recorded`, which is also sent for a failed identity check.
