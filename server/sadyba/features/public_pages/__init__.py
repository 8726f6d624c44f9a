"""What anyone may read without the app: the privacy notice, account deletion and invite links."""
