def build_report_fields(post_id, comment_id=None):
    return {"postId": str(post_id), "commentId": comment_id and str(comment_id), "reason": "spam"}


def create_report(client, post_id, comment_id=None, **fields):
    return client.post("/reports", {**build_report_fields(post_id, comment_id), **fields})
