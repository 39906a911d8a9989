import re


def find_link(mail, path):
    """Return the URL with the path prefix `path` from the mail's text."""
    return re.search(rf"http://testserver{path}\S*", mail.body).group()


def get_html(mail):
    return mail.alternatives[0].content
