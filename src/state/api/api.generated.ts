import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "auth",
  "account",
  "players",
  "submissions",
  "profiles",
  "leaderboards",
  "cardReveals",
  "ballparks",
  "media",
  "reports",
  "blocks",
  "devices",
  "review",
  "pages",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      sendSignInCode: build.mutation<
        SendSignInCodeApiResponse,
        SendSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["auth"],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: ["auth"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ["account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "PATCH",
          body: queryArg.accountUpdate,
        }),
        invalidatesTags: ["account"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["auth"],
      }),
      listPlayers: build.query<ListPlayersApiResponse, ListPlayersApiArg>({
        query: () => ({ url: `/players` }),
        providesTags: ["players"],
      }),
      createPlayer: build.mutation<CreatePlayerApiResponse, CreatePlayerApiArg>(
        {
          query: (queryArg) => ({
            url: `/players`,
            method: "POST",
            body: queryArg.playerInput,
            headers: {
              "idempotency-key": queryArg["idempotency-key"],
            },
          }),
          invalidatesTags: ["players"],
        },
      ),
      updatePlayer: build.mutation<UpdatePlayerApiResponse, UpdatePlayerApiArg>(
        {
          query: (queryArg) => ({
            url: `/players/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.playerUpdate,
          }),
          invalidatesTags: ["players", "submissions", "profiles"],
        },
      ),
      deletePlayer: build.mutation<DeletePlayerApiResponse, DeletePlayerApiArg>(
        {
          query: (queryArg) => ({
            url: `/players/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: [
            "players",
            "submissions",
            "leaderboards",
            "profiles",
          ],
        },
      ),
      getPlayerProfile: build.query<
        GetPlayerProfileApiResponse,
        GetPlayerProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["profiles"],
      }),
      listPlayerHomeRuns: build.query<
        ListPlayerHomeRunsApiResponse,
        ListPlayerHomeRunsApiArg
      >({
        query: (queryArg) => ({
          url: `/players/${encodeURIComponent(String(queryArg.id))}/homeruns`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["profiles"],
      }),
      listCardReveals: build.query<
        ListCardRevealsApiResponse,
        ListCardRevealsApiArg
      >({
        query: () => ({ url: `/card-reveals` }),
        providesTags: ["cardReveals"],
      }),
      markCardsRevealed: build.mutation<
        MarkCardsRevealedApiResponse,
        MarkCardsRevealedApiArg
      >({
        query: (queryArg) => ({
          url: `/card-reveals`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["cardReveals"],
      }),
      searchBallparks: build.query<
        SearchBallparksApiResponse,
        SearchBallparksApiArg
      >({
        query: (queryArg) => ({
          url: `/ballparks`,
          params: {
            q: queryArg.q,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ["ballparks"],
      }),
      createBallpark: build.mutation<
        CreateBallparkApiResponse,
        CreateBallparkApiArg
      >({
        query: (queryArg) => ({
          url: `/ballparks`,
          method: "POST",
          body: queryArg.ballparkInput,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["ballparks"],
      }),
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboard`,
          params: {
            division: queryArg.division,
            game: queryArg.game,
            state: queryArg.state,
            sort: queryArg.sort,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["leaderboards"],
      }),
      getDistanceDistribution: build.query<
        GetDistanceDistributionApiResponse,
        GetDistanceDistributionApiArg
      >({
        query: (queryArg) => ({
          url: `/leaderboard/distribution`,
          params: {
            division: queryArg.division,
            game: queryArg.game,
          },
        }),
        providesTags: ["leaderboards"],
      }),
      getHomeRun: build.query<GetHomeRunApiResponse, GetHomeRunApiArg>({
        query: (queryArg) => ({
          url: `/homeruns/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["leaderboards"],
      }),
      updateHomeRun: build.mutation<
        UpdateHomeRunApiResponse,
        UpdateHomeRunApiArg
      >({
        query: (queryArg) => ({
          url: `/homeruns/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
          body: queryArg.homeRunInput,
        }),
        invalidatesTags: ["submissions", "players"],
      }),
      deleteHomeRun: build.mutation<
        DeleteHomeRunApiResponse,
        DeleteHomeRunApiArg
      >({
        query: (queryArg) => ({
          url: `/homeruns/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["submissions", "players", "leaderboards", "profiles"],
      }),
      getBallpark: build.query<GetBallparkApiResponse, GetBallparkApiArg>({
        query: (queryArg) => ({
          url: `/ballparks/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["leaderboards"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["media"],
      }),
      getUpload: build.query<GetUploadApiResponse, GetUploadApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["media"],
      }),
      getMediaContent: build.query<
        GetMediaContentApiResponse,
        GetMediaContentApiArg
      >({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/content`,
        }),
        providesTags: ["media"],
      }),
      getMediaThumbnail: build.query<
        GetMediaThumbnailApiResponse,
        GetMediaThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.id))}/thumbnail`,
        }),
        providesTags: ["media"],
      }),
      createHomeRun: build.mutation<
        CreateHomeRunApiResponse,
        CreateHomeRunApiArg
      >({
        query: (queryArg) => ({
          url: `/homeruns`,
          method: "POST",
          body: queryArg.newHomeRun,
          headers: {
            "idempotency-key": queryArg["idempotency-key"],
          },
        }),
        invalidatesTags: ["submissions", "players"],
      }),
      listSubmissions: build.query<
        ListSubmissionsApiResponse,
        ListSubmissionsApiArg
      >({
        query: (queryArg) => ({
          url: `/submissions`,
          params: {
            cursor: queryArg.cursor,
            playerId: queryArg.playerId,
          },
        }),
        providesTags: ["submissions"],
      }),
      getSubmission: build.query<GetSubmissionApiResponse, GetSubmissionApiArg>(
        {
          query: (queryArg) => ({
            url: `/submissions/${encodeURIComponent(String(queryArg.id))}`,
          }),
          providesTags: ["submissions"],
        },
      ),
      addCheckIn: build.mutation<AddCheckInApiResponse, AddCheckInApiArg>({
        query: (queryArg) => ({
          url: `/homeruns/${encodeURIComponent(String(queryArg.id))}/check-in`,
          method: "POST",
          body: queryArg.checkIn,
        }),
        invalidatesTags: ["submissions", "leaderboards", "profiles"],
      }),
      requestWitness: build.mutation<
        RequestWitnessApiResponse,
        RequestWitnessApiArg
      >({
        query: (queryArg) => ({
          url: `/homeruns/${encodeURIComponent(String(queryArg.id))}/witness-requests`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["submissions"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["reports"],
        },
      ),
      listBlockedPlayers: build.query<
        ListBlockedPlayersApiResponse,
        ListBlockedPlayersApiArg
      >({
        query: () => ({ url: `/blocks` }),
        providesTags: ["blocks"],
      }),
      blockPlayer: build.mutation<BlockPlayerApiResponse, BlockPlayerApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "PUT",
        }),
        invalidatesTags: ["blocks"],
      }),
      unblockPlayer: build.mutation<
        UnblockPlayerApiResponse,
        UnblockPlayerApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["blocks"],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.deviceInput,
        }),
        invalidatesTags: ["devices"],
      }),
      listPendingHomeRuns: build.query<
        ListPendingHomeRunsApiResponse,
        ListPendingHomeRunsApiArg
      >({
        query: (queryArg) => ({
          url: `/review/homeruns`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["review"],
      }),
      approveHomeRun: build.mutation<
        ApproveHomeRunApiResponse,
        ApproveHomeRunApiArg
      >({
        query: (queryArg) => ({
          url: `/review/homeruns/${encodeURIComponent(String(queryArg.id))}/approve`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leaderboards", "profiles"],
      }),
      rejectHomeRun: build.mutation<
        RejectHomeRunApiResponse,
        RejectHomeRunApiArg
      >({
        query: (queryArg) => ({
          url: `/review/homeruns/${encodeURIComponent(String(queryArg.id))}/reject`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["submissions"],
      }),
      listNameChanges: build.query<
        ListNameChangesApiResponse,
        ListNameChangesApiArg
      >({
        query: (queryArg) => ({
          url: `/review/name-changes`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["review"],
      }),
      decideNameChange: build.mutation<
        DecideNameChangeApiResponse,
        DecideNameChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/review/name-changes/${encodeURIComponent(String(queryArg.id))}`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leaderboards", "profiles"],
      }),
      listReportCases: build.query<
        ListReportCasesApiResponse,
        ListReportCasesApiArg
      >({
        query: (queryArg) => ({
          url: `/review/reports`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["review"],
      }),
      resolveReportCase: build.mutation<
        ResolveReportCaseApiResponse,
        ResolveReportCaseApiArg
      >({
        query: (queryArg) => ({
          url: `/review/reports/${encodeURIComponent(String(queryArg.targetType))}/${encodeURIComponent(String(queryArg.id))}`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["leaderboards", "profiles"],
      }),
      confirmWitness: build.mutation<
        ConfirmWitnessApiResponse,
        ConfirmWitnessApiArg
      >({
        query: (queryArg) => ({
          url: `/witness/${encodeURIComponent(String(queryArg.token))}/confirm`,
          method: "POST",
        }),
        invalidatesTags: ["pages"],
      }),
      getShareImage: build.query<GetShareImageApiResponse, GetShareImageApiArg>(
        {
          query: (queryArg) => ({
            url: `/h/${encodeURIComponent(String(queryArg.id))}/image.jpg`,
          }),
          providesTags: ["pages"],
        },
      ),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  body: {
    /** E.164, or a US number as people type it */
    phone: string;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 Success */ {
  token: string;
  account: Account;
};
export type VerifySignInCodeApiArg = {
  body: {
    /** E.164, or a US number as people type it */
    phone: string;
    code: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ListPlayersApiResponse = /** status 200 Success */ {
  items: OwnPlayer[];
  nextCursor: string | null;
};
export type ListPlayersApiArg = void;
export type CreatePlayerApiResponse = /** status 201 Success */ OwnPlayer;
export type CreatePlayerApiArg = {
  /** A repeated key returns the resource that its first request created */
  "idempotency-key"?: string;
  playerInput: PlayerInput;
};
export type UpdatePlayerApiResponse = /** status 200 Success */ OwnPlayer;
export type UpdatePlayerApiArg = {
  id: string;
  playerUpdate: PlayerUpdate;
};
export type DeletePlayerApiResponse = unknown;
export type DeletePlayerApiArg = {
  id: string;
};
export type GetPlayerProfileApiResponse =
  /** status 200 Success */ PlayerProfile;
export type GetPlayerProfileApiArg = {
  id: string;
};
export type ListPlayerHomeRunsApiResponse =
  /** status 200 Success */ HomeRunPage;
export type ListPlayerHomeRunsApiArg = {
  id: string;
  /** `nextCursor` of the previous page */
  cursor?: string;
};
export type ListCardRevealsApiResponse = /** status 200 Success */ {
  items: CardReveal[];
  nextCursor: string | null;
};
export type ListCardRevealsApiArg = void;
export type MarkCardsRevealedApiResponse = unknown;
export type MarkCardsRevealedApiArg = {
  body: {
    items: {
      playerId: string;
      cardId: string;
    }[];
  };
};
export type SearchBallparksApiResponse = /** status 200 Success */ {
  items: BallparkResult[];
  nextCursor: string | null;
};
export type SearchBallparksApiArg = {
  q?: string;
  lat?: number | null;
  lng?: number | null;
};
export type CreateBallparkApiResponse = /** status 201 Success */ Ballpark;
export type CreateBallparkApiArg = {
  /** A repeated key returns the resource that its first request created */
  "idempotency-key"?: string;
  ballparkInput: BallparkInput;
};
export type GetLeaderboardApiResponse =
  /** status 200 Success */ LeaderboardPage;
export type GetLeaderboardApiArg = {
  division?: Division;
  game?: GameType;
  state?: StateCode;
  sort?: "longest" | "recent";
  /** `nextCursor` of the previous page */
  cursor?: string;
};
export type GetDistanceDistributionApiResponse = /** status 200 Success */ {
  items: {
    distanceFt: number;
    count: number;
  }[];
};
export type GetDistanceDistributionApiArg = {
  division?: Division;
  game?: GameType;
};
export type GetHomeRunApiResponse = /** status 200 Success */ HomeRunDetail;
export type GetHomeRunApiArg = {
  id: string;
};
export type UpdateHomeRunApiResponse = /** status 200 Success */ Submission;
export type UpdateHomeRunApiArg = {
  id: string;
  homeRunInput: HomeRunInput;
};
export type DeleteHomeRunApiResponse = unknown;
export type DeleteHomeRunApiArg = {
  id: string;
};
export type GetBallparkApiResponse = /** status 200 Success */ BallparkDetail;
export type GetBallparkApiArg = {
  id: string;
};
export type UploadMediaApiResponse = /** status 201 Success */ Upload;
export type UploadMediaApiArg = {
  /** A repeated key returns the resource that its first request created */
  "idempotency-key"?: string;
  body: {
    file: Blob;
  };
};
export type GetUploadApiResponse = /** status 200 Success */ Upload;
export type GetUploadApiArg = {
  id: string;
};
export type GetMediaContentApiResponse = /** status 200 Success */ Blob;
export type GetMediaContentApiArg = {
  id: string;
};
export type GetMediaThumbnailApiResponse = /** status 200 Success */ Blob;
export type GetMediaThumbnailApiArg = {
  id: string;
};
export type CreateHomeRunApiResponse = /** status 201 Success */ Submission;
export type CreateHomeRunApiArg = {
  /** A repeated key returns the resource that its first request created */
  "idempotency-key"?: string;
  newHomeRun: NewHomeRun;
};
export type ListSubmissionsApiResponse = /** status 200 Success */ {
  items: Submission[];
  nextCursor: string | null;
};
export type ListSubmissionsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
  playerId?: string;
};
export type GetSubmissionApiResponse = /** status 200 Success */ Submission;
export type GetSubmissionApiArg = {
  id: string;
};
export type AddCheckInApiResponse = /** status 200 Success */ Submission;
export type AddCheckInApiArg = {
  id: string;
  checkIn: CheckIn;
};
export type RequestWitnessApiResponse =
  /** status 201 Success */ WitnessRequest;
export type RequestWitnessApiArg = {
  id: string;
  body: {
    /** E.164, or a US number as people type it */
    phone: string;
  };
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type ListBlockedPlayersApiResponse = /** status 200 Success */ {
  items: BlockedPlayer[];
  nextCursor: string | null;
};
export type ListBlockedPlayersApiArg = void;
export type BlockPlayerApiResponse = unknown;
export type BlockPlayerApiArg = {
  id: string;
};
export type UnblockPlayerApiResponse = unknown;
export type UnblockPlayerApiArg = {
  id: string;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceInput: DeviceInput;
};
export type ListPendingHomeRunsApiResponse = /** status 200 Success */ {
  items: ReviewItem[];
  nextCursor: string | null;
  counts: ReviewCounts;
};
export type ListPendingHomeRunsApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
};
export type ApproveHomeRunApiResponse = unknown;
export type ApproveHomeRunApiArg = {
  id: string;
  body: {
    /** The revision that the reviewer saw */
    revision: number;
    removedMediaIds?: string[];
  };
};
export type RejectHomeRunApiResponse = unknown;
export type RejectHomeRunApiArg = {
  id: string;
  body: {
    /** The revision that the reviewer saw */
    revision: number;
    reason: string;
    /** Also suspend the account that submitted it */
    suspendAccount?: boolean;
  };
};
export type ListNameChangesApiResponse = /** status 200 Success */ {
  items: NameChange[];
  nextCursor: string | null;
  counts: ReviewCounts;
};
export type ListNameChangesApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
};
export type DecideNameChangeApiResponse = unknown;
export type DecideNameChangeApiArg = {
  id: string;
  body: {
    /** The revision that the reviewer saw */
    revision: number;
    action: "approve" | "reject";
  };
};
export type ListReportCasesApiResponse = /** status 200 Success */ {
  items: ReportCase[];
  nextCursor: string | null;
  counts: ReviewCounts;
};
export type ListReportCasesApiArg = {
  /** `nextCursor` of the previous page */
  cursor?: string;
};
export type ResolveReportCaseApiResponse = unknown;
export type ResolveReportCaseApiArg = {
  id: string;
  targetType: CaseTargetType;
  body: {
    /** The revision that the reviewer saw */
    revision: number;
    action: "hide" | "dismiss" | "suspend";
  };
};
export type ConfirmWitnessApiResponse = /** status 200 Success */ Blob;
export type ConfirmWitnessApiArg = {
  token: string;
};
export type GetShareImageApiResponse = /** status 200 Success */ Blob;
export type GetShareImageApiArg = {
  id: string;
};
export type ErrorCode =
  | "invalid_request"
  | "invalid_cursor"
  | "unauthenticated"
  | "forbidden"
  | "not_found"
  | "body_too_large"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "phone_invalid"
  | "phone_region_unsupported"
  | "code_incorrect"
  | "code_expired"
  | "account_suspended"
  | "registration_incomplete"
  | "too_many_attempts"
  | "sms_failed"
  | "player_not_found"
  | "birth_year_out_of_range"
  | "player_limit_reached"
  | "ballpark_not_found"
  | "ballpark_state_mismatch"
  | "media_missing"
  | "media_not_found"
  | "media_not_ready"
  | "media_already_attached"
  | "photo_too_large"
  | "photo_too_many_pixels"
  | "video_too_large"
  | "media_type_unsupported"
  | "media_corrupt"
  | "media_count_invalid"
  | "video_too_long"
  | "upload_quota_exceeded"
  | "home_run_not_editable"
  | "distance_out_of_range"
  | "plate_too_far"
  | "date_in_future"
  | "date_too_old"
  | "check_in_inaccurate"
  | "check_in_too_far"
  | "check_in_wrong_date"
  | "witness_already_confirmed"
  | "witness_limit_reached"
  | "witness_link_used"
  | "witness_link_expired"
  | "witness_is_owner"
  | "own_content"
  | "block_limit_reached"
  | "invalid_status_transition"
  | "stale_revision";
export type Problem = {
  type: string;
  title: string;
  status: number;
  code: ErrorCode;
  detail: string;
  retryAfterS?: number;
};
export type AccountRole = "parent" | "guardian" | "coach";
export type Account = {
  id: string;
  phone: string;
  role: AccountRole | null;
  adultConfirmed: boolean;
  termsAccepted: boolean;
  /** Role, age confirmation and terms are all present */
  isRegistered: boolean;
  isReviewer: boolean;
  pushEnabled: boolean;
};
export type AccountUpdate = {
  role?: AccountRole;
  adultConfirmed?: true;
  termsAccepted?: true;
  pushEnabled?: boolean;
};
export type Division = "8U" | "9U" | "10U" | "11U" | "12U" | "13U" | "14U";
export type StateCode =
  | "AL"
  | "AK"
  | "AZ"
  | "AR"
  | "CA"
  | "CO"
  | "CT"
  | "DE"
  | "DC"
  | "FL"
  | "GA"
  | "HI"
  | "ID"
  | "IL"
  | "IN"
  | "IA"
  | "KS"
  | "KY"
  | "LA"
  | "ME"
  | "MD"
  | "MA"
  | "MI"
  | "MN"
  | "MS"
  | "MO"
  | "MT"
  | "NE"
  | "NV"
  | "NH"
  | "NJ"
  | "NM"
  | "NY"
  | "NC"
  | "ND"
  | "OH"
  | "OK"
  | "OR"
  | "PA"
  | "RI"
  | "SC"
  | "SD"
  | "TN"
  | "TX"
  | "UT"
  | "VT"
  | "VA"
  | "WA"
  | "WV"
  | "WI"
  | "WY";
export type OwnPlayer = {
  firstName: string;
  lastName: string;
  birthYear: number;
  bornAfterMay1: boolean;
  divisionOverride: Division | null;
  homeState: StateCode;
  id: string;
  division: Division;
  displayName: string;
  /** The reviewed name that others see; null before any approval */
  publicName: string | null;
  isNameChangePending: boolean;
  isHidden: boolean;
  /** Public home runs; the public profile exists while this is above 0 */
  homeRunCount: number;
  pendingCount: number;
  cardCount: number;
  longestFt: number | null;
};
export type PlayerInput = {
  firstName: string;
  lastName: string;
  birthYear: number;
  bornAfterMay1?: boolean;
  divisionOverride?: Division | null;
  homeState: StateCode;
  consentConfirmed: true;
};
export type PlayerUpdate = {
  firstName?: string;
  lastName?: string;
  birthYear?: number;
  bornAfterMay1?: boolean;
  divisionOverride?: Division | null;
  homeState?: StateCode;
};
export type CardProgress = {
  cardId: string;
  /** Null while the card is locked */
  earnedOn: string | null;
  /** Current value of the card's metric */
  progress: number;
};
export type MediaKind = "photo" | "video";
export type Highlight = {
  id: string;
  kind: MediaKind;
  width: number;
  height: number;
  durationS: number | null;
  homeRunId: string;
};
export type GameType = "game" | "practice";
export type BallparkSummary = {
  id: string;
  name: string;
  /** Empty when unknown */
  city: string;
  state: StateCode;
};
export type HomeRunSummary = {
  id: string;
  playerId: string;
  displayName: string;
  distanceFt: number;
  date: string;
  division: Division;
  gameType: GameType;
  verified: boolean;
  ballpark: BallparkSummary;
};
export type HomeRunPage = {
  items: HomeRunSummary[];
  nextCursor: string | null;
};
export type PlayerProfile = {
  id: string;
  displayName: string;
  division: Division;
  state: StateCode;
  homeRunCount: number;
  longestFt: number;
  longestHomeRunId: string;
  nationalRank: {
    rank: number;
    division: Division;
  } | null;
  cards: CardProgress[];
  highlights: Highlight[];
  homeRuns: HomeRunPage;
};
export type CardReveal = {
  playerId: string;
  cardId: string;
  displayName: string;
};
export type BallparkResult = {
  id: string;
  name: string;
  /** Empty when unknown */
  city: string;
  state: StateCode;
  lat: number;
  lng: number;
  /** IANA zone in which dates at this ballpark are judged */
  timeZone: string;
  /** From `lat`, `lng` when given */
  distanceM: number | null;
};
export type Ballpark = {
  id: string;
  name: string;
  /** Empty when unknown */
  city: string;
  state: StateCode;
  lat: number;
  lng: number;
  /** IANA zone in which dates at this ballpark are judged */
  timeZone: string;
};
export type BallparkInput = {
  name: string;
  city: string;
  state: StateCode;
  lat: number;
  lng: number;
};
export type LeaderboardEntry = {
  id: string;
  playerId: string;
  displayName: string;
  distanceFt: number;
  date: string;
  division: Division;
  gameType: GameType;
  verified: boolean;
  ballpark: BallparkSummary;
  rank: number;
};
export type LeaderboardPage = {
  items: LeaderboardEntry[];
  nextCursor: string | null;
};
export type MediaItem = {
  id: string;
  kind: MediaKind;
  width: number;
  height: number;
  durationS: number | null;
};
export type HomeRunDetail = {
  id: string;
  playerId: string;
  displayName: string;
  distanceFt: number;
  date: string;
  division: Division;
  gameType: GameType;
  verified: boolean;
  ballpark: BallparkSummary;
  plateLat: number;
  plateLng: number;
  landLat: number;
  landLng: number;
  state: StateCode;
  /** National, within division and game type */
  rank: number;
  stateRank: number;
  /** 1 to 100; null while the leaderboard is too small */
  topPercent: number | null;
  media: MediaItem[];
  shareUrl: string;
};
export type PinSource = "satellite" | "grid";
export type HomeRunStatus = "pending" | "approved" | "rejected" | "hidden";
export type WitnessState = "none" | "sent" | "confirmed" | "expired";
export type Submission = {
  id: string;
  playerId: string;
  displayName: string;
  ballpark: Ballpark;
  date: string;
  gameType: GameType;
  plateLat: number;
  plateLng: number;
  landLat: number;
  landLng: number;
  pinSource: PinSource;
  distanceFt: number;
  division: Division;
  state: StateCode;
  status: HomeRunStatus;
  rejectReason: string | null;
  revision: number;
  checkedIn: boolean;
  checkInDistanceM: number | null;
  verified: boolean;
  witness: {
    state: WitnessState;
    remainingRequestCount: number;
    /** The open link, while `state` is `sent` */
    url: string | null;
  };
  media: MediaItem[];
  /** Longer than each of the player's other approved or pending home runs */
  isPersonalBest: boolean;
  submittedAt: string;
};
export type CheckIn = {
  lat: number;
  lng: number;
  accuracyM: number;
  capturedAt: string;
};
export type HomeRunInput = {
  playerId: string;
  ballparkId: string;
  date: string;
  gameType: GameType;
  plateLat: number;
  plateLng: number;
  landLat: number;
  landLng: number;
  mediaIds: string[];
  pinSource?: PinSource;
  checkIn?: CheckIn;
};
export type Position = {
  lat: number;
  lng: number;
};
export type Landing = {
  id: string;
  playerId: string;
  distanceFt: number;
  plateLat: number;
  plateLng: number;
  landLat: number;
  landLng: number;
};
export type BallparkDetail = {
  id: string;
  name: string;
  /** Empty when unknown */
  city: string;
  state: StateCode;
  lat: number;
  lng: number;
  /** IANA zone in which dates at this ballpark are judged */
  timeZone: string;
  suggestedPlate: Position | null;
  /** The ten longest home runs */
  longest: HomeRunSummary[];
  /** Pins of the 100 longest home runs */
  landings: Landing[];
};
export type Upload = {
  id: string;
  kind: MediaKind;
  /** `uploading` lasts until conversion ends */
  status: "uploading" | "ready" | "failed";
  failureCode: ErrorCode | null;
};
export type NewHomeRun = {
  playerId: string;
  ballparkId: string;
  date: string;
  gameType: GameType;
  plateLat: number;
  plateLng: number;
  landLat: number;
  landLng: number;
  mediaIds: string[];
  pinSource?: PinSource;
  checkIn?: CheckIn;
  /** A rejected home run to delete; its media may be reused */
  replacesHomeRunId?: string;
};
export type WitnessRequest = {
  token: string;
  url: string;
  expiresAt: string;
};
export type ReportTargetType = "homeRun" | "media" | "player";
export type ReportReason =
  "wrong distance" | "inappropriate" | "identity" | "other";
export type ReportInput = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  note?: string;
};
export type BlockedPlayer = {
  playerId: string;
  displayName: string;
};
export type DeviceInput = {
  /** The APNs or FCM token */
  token: string;
  platform: "ios" | "android";
};
export type ReviewFlag = {
  code:
    | "longForDivision"
    | "topTen"
    | "pastPersonalBest"
    | "possibleDuplicate"
    | "divisionOverrideBelowAge"
    | "gridPins"
    | "newBallpark"
    | "lateCheckIn"
    | "instantWitness";
  /** longForDivision: the threshold in feet; topTen: the rank; pastPersonalBest: feet past it; instantWitness: seconds */
  value: number | null;
};
export type ReviewItem = {
  id: string;
  playerId: string;
  displayName: string;
  distanceFt: number;
  date: string;
  division: Division;
  gameType: GameType;
  verified: boolean;
  ballpark: Ballpark;
  plateLat: number;
  plateLng: number;
  landLat: number;
  landLng: number;
  revision: number;
  pinSource: PinSource;
  media: MediaItem[];
  checkInDistanceM: number | null;
  witnessState: WitnessState;
  flags: ReviewFlag[];
  submittedAt: string;
};
export type ReviewCounts = {
  homeRuns: number;
  nameChanges: number;
  reports: number;
};
export type NameChange = {
  playerId: string;
  revision: number;
  publicName: string;
  requestedName: string;
  requestedAt: string;
};
export type CaseTargetType = "homeRun" | "media" | "player" | "removalRequest";
export type ReportCase = {
  targetType: CaseTargetType;
  targetId: string;
  revision: number;
  isHidden: boolean;
  openedAt: string;
  reportCount: number;
  reports: {
    reason: ReportReason;
    note: string | null;
    createdAt: string;
  }[];
  player: {
    id: string;
    displayName: string;
  } | null;
  homeRun: {
    id: string;
    playerId: string;
    displayName: string;
    distanceFt: number;
    date: string;
    division: Division;
    gameType: GameType;
    verified: boolean;
    ballpark: BallparkSummary;
    plateLat: number;
    plateLng: number;
    landLat: number;
    landLng: number;
  } | null;
  media: MediaItem[];
  removalRequest: {
    link: string;
    description: string;
    contact: string;
  } | null;
};
export const {
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useListPlayersQuery,
  useCreatePlayerMutation,
  useUpdatePlayerMutation,
  useDeletePlayerMutation,
  useGetPlayerProfileQuery,
  useListPlayerHomeRunsQuery,
  useListCardRevealsQuery,
  useMarkCardsRevealedMutation,
  useSearchBallparksQuery,
  useCreateBallparkMutation,
  useGetLeaderboardQuery,
  useGetDistanceDistributionQuery,
  useGetHomeRunQuery,
  useUpdateHomeRunMutation,
  useDeleteHomeRunMutation,
  useGetBallparkQuery,
  useUploadMediaMutation,
  useGetUploadQuery,
  useGetMediaContentQuery,
  useGetMediaThumbnailQuery,
  useCreateHomeRunMutation,
  useListSubmissionsQuery,
  useGetSubmissionQuery,
  useAddCheckInMutation,
  useRequestWitnessMutation,
  useCreateReportMutation,
  useListBlockedPlayersQuery,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useRegisterDeviceMutation,
  useListPendingHomeRunsQuery,
  useApproveHomeRunMutation,
  useRejectHomeRunMutation,
  useListNameChangesQuery,
  useDecideNameChangeMutation,
  useListReportCasesQuery,
  useResolveReportCaseMutation,
  useConfirmWitnessMutation,
  useGetShareImageQuery,
} = injectedRtkApi;
