import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { saveReview } from "@api/writes/reviews";
import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { Notice } from "@components/feedback/Notice";
import { useToast } from "@components/feedback/ToastProvider";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { ProductHeading } from "@components/products/ProductHeading";
import { DeleteReviewSheet } from "@components/reviews/DeleteReviewSheet";
import { useUnsavedChangesGuard } from "@hooks/useUnsavedChangesGuard";
import { useWriteQueue } from "@hooks/useWriteQueue";
import type { RootScreenProps } from "@navigation/routes";

import { EditorPlaceholder } from "./components/EditorPlaceholder";
import { ModerationNotice } from "./components/ModerationNotice";
import { ReviewFields } from "./components/ReviewFields";
import { useEditedReview } from "./hooks/useEditedReview";
import { reviewFormSchema, type ReviewFormValues } from "./reviewFormSchema";

export function ReviewEditorScreen({ navigation, route }: RootScreenProps<"ReviewEditor">) {
  const { productQuery, product, review, isLoading, isUnconfirmed } = useEditedReview(
    route.params.gtin,
  );
  const { enqueue } = useWriteQueue();
  const showToast = useToast();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewFormSchema),
    // A review that arrives late fills only the fields that the member has not touched.
    values: {
      stars: review?.stars ?? 0,
      text: review?.text ?? "",
      purchased: review?.purchased ?? false,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const title = review ? "Edit review" : "Rate & review";

  if (!product || isLoading) {
    return (
      <ScreenFrame title={title} isScrollable>
        <EditorPlaceholder productQuery={productQuery} />
        {discardSheet}
      </ScreenFrame>
    );
  }

  const closeEditor = () => {
    allowLeaving();
    navigation.goBack();
  };

  const saveForm = async (values: ReviewFormValues) => {
    if (await enqueue(saveReview, { product, ...values })) {
      showToast({ message: "Review saved" });
      closeEditor();
    }
  };

  return (
    <ScreenFrame
      title={title}
      isScrollable
      action={
        review && (
          <IconButton
            icon="trash-can-outline"
            label="Delete review"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )
      }
      bottomBar={
        <Button
          label="Save review"
          isLoading={formState.isSubmitting}
          // The keyboard could cover the error under the stars.
          onPress={handleSubmit(saveForm, Keyboard.dismiss)}
        />
      }
    >
      <ProductHeading
        title={product.name}
        subtitle={product.brand}
        imageUrl={productQuery.data?.imageUrl ?? product.thumbnailUrl}
        category={product.category}
      />
      {review && <ModerationNotice status={review.status} />}
      {isUnconfirmed && (
        <Notice
          tone="warning"
          icon="information-outline"
          title="Reviewed this before?"
          message="We couldn't check. If you have, saving replaces your earlier review."
        />
      )}
      <ReviewFields control={control} />
      {isDeleteSheetOpen && (
        <DeleteReviewSheet
          product={product}
          onDeleted={closeEditor}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      {discardSheet}
    </ScreenFrame>
  );
}
