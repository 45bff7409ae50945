import { subDays } from "date-fns";

import type { Schemas } from "@api/types";

import { SAMPLE_GTINS } from "./sampleProducts";
import { SAMPLE_USERS, type User } from "./users";

type Review = Schemas["ReviewDetail"];

export function getAuthorship({ id, displayName, isExpert }: User) {
  return { userId: id, author: { displayName, isExpert } };
}

export function createReview(fields: Pick<Review, "id" | "productId"> & Partial<Review>): Review {
  const createdAt = subDays(new Date(), 6).toISOString();
  return {
    userId: `author-of-${fields.id}`,
    author: { displayName: "Oleg", isExpert: false },
    stars: 5,
    text: "",
    purchased: true,
    thanksCount: 0,
    status: "visible",
    createdAt,
    updatedAt: createdAt,
    isThanked: false,
    isReported: false,
    ...fields,
  };
}

export function createSampleReviews(): Review[] {
  return [
    createReview({
      id: "review-1",
      productId: SAMPLE_GTINS.yogurt,
      ...getAuthorship(SAMPLE_USERS.expert),
      text: "Thick, not too sweet, and the berries are real. Keeps three days once opened.",
      thanksCount: 42,
    }),
    createReview({
      id: "review-2",
      productId: SAMPLE_GTINS.yogurt,
      stars: 4,
      text: "Good, but the cup got smaller this year while the price stayed the same.",
      thanksCount: 9,
    }),
    createReview({
      id: "review-3",
      productId: SAMPLE_GTINS.yogurt,
      author: { displayName: "Александра Константиновна Преображенская", isExpert: true },
      text: "Беру каждую неделю детям в школу. Ягод много, и они целые, а не джем. Сахара, на мой вкус, можно бы и поменьше, но по сравнению с соседями по полке он почти кислый. Крышка держится крепко, в рюкзаке ни разу не протёк. Срок годности короткий, всего две недели, поэтому впрок не закупишь, зато понятно, что внутри живые культуры, а не один крахмал с ароматизатором.",
      thanksCount: 3,
    }),
    createReview({
      id: "review-4",
      productId: SAMPLE_GTINS.yogurt,
      userId: null,
      author: null,
      stars: 3,
      purchased: false,
    }),
    createReview({
      id: "review-5",
      productId: SAMPLE_GTINS.milk,
      ...getAuthorship(SAMPLE_USERS.member),
      text: "Tastes like real milk and froths well for coffee.",
      thanksCount: 12,
    }),
    createReview({
      id: "review-6",
      productId: SAMPLE_GTINS.sausages,
      ...getAuthorship(SAMPLE_USERS.member),
      stars: 1,
      text: "Rubbery and far too salty. Whoever makes these should be ashamed.",
      status: "flagged",
    }),
    createReview({
      id: "review-7",
      productId: SAMPLE_GTINS.oatMilk,
      ...getAuthorship(SAMPLE_USERS.member),
      stars: 2,
      text: "Buy the one from my cousin's shop instead.",
      purchased: false,
      status: "hidden",
    }),
  ];
}
