import type { ResponseBody } from "./core/routeTypes";

export type User = ResponseBody<"GET /me">;

const EXPERT_THRESHOLDS = { expertReviewCount: 10, expertThanksCount: 50 };

export const SAMPLE_USERS = {
  member: {
    id: "00000000-0000-4000-8000-000000000001",
    email: "anna@example.com",
    displayName: "Anna",
    region: "moscow",
    role: "member",
    thanksReceived: 12,
    reviewCount: 3,
    isExpert: false,
    createdAt: "2025-03-14T09:00:00Z",
    ...EXPERT_THRESHOLDS,
  },
  expert: {
    id: "00000000-0000-4000-8000-000000000002",
    email: "marina@example.com",
    displayName: "Marina K.",
    region: "moscow",
    role: "member",
    thanksReceived: 214,
    reviewCount: 37,
    isExpert: true,
    createdAt: "2024-06-02T09:00:00Z",
    ...EXPERT_THRESHOLDS,
  },
  moderator: {
    id: "00000000-0000-4000-8000-000000000003",
    email: "pavel@example.com",
    displayName: "Pavel",
    region: "moscow",
    role: "moderator",
    thanksReceived: 0,
    reviewCount: 0,
    isExpert: false,
    createdAt: "2024-01-20T09:00:00Z",
    ...EXPERT_THRESHOLDS,
  },
} satisfies Record<string, User>;

export type SampleAccount = keyof typeof SAMPLE_USERS;

export function createUserRecords() {
  const users: User[] = structuredClone(Object.values(SAMPLE_USERS));
  return { users };
}
