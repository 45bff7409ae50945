from tillfinch.auth.access import MEMBER, get_current_user
from tillfinch.routing import create_blueprint
from tillfinch.submissions import service
from tillfinch.submissions.schemas import ProductSubmission, SubmittedProduct
from tillfinch.uploads.requests import accept_photo_uploads

blueprint = create_blueprint("submissions")
accept_photo_uploads(blueprint)


@blueprint.post("/products", security=MEMBER, responses={200: SubmittedProduct})
def submit_product(form: ProductSubmission) -> SubmittedProduct:
    return SubmittedProduct.model_validate(service.submit_product(get_current_user(), form))
