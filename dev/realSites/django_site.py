"""Serves Django's admin on loopback. Usage: django_site.py DATABASE_PATH PORT LOGINS_JSON"""

import json
import secrets
import sys

import django
from django.conf import settings
from django.contrib import admin
from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.urls import path

database_path, port, logins_json = sys.argv[1:]

settings.configure(
    # Debug mode serves the admin's static files, and accepts subdomains of localhost.
    DEBUG=True,
    SECRET_KEY=secrets.token_urlsafe(),
    ROOT_URLCONF=__name__,
    STATIC_URL="static/",
    DATABASES={"default": {"ENGINE": "django.db.backends.sqlite3", "NAME": database_path}},
    INSTALLED_APPS=[
        "django.contrib.admin",
        "django.contrib.auth",
        "django.contrib.contenttypes",
        "django.contrib.messages",
        "django.contrib.sessions",
        "django.contrib.staticfiles",
    ],
    MIDDLEWARE=[
        "django.middleware.security.SecurityMiddleware",
        "django.contrib.sessions.middleware.SessionMiddleware",
        "django.middleware.common.CommonMiddleware",
        "django.middleware.csrf.CsrfViewMiddleware",
        "django.contrib.auth.middleware.AuthenticationMiddleware",
        "django.contrib.messages.middleware.MessageMiddleware",
    ],
    TEMPLATES=[
        {
            "BACKEND": "django.template.backends.django.DjangoTemplates",
            "APP_DIRS": True,
            "OPTIONS": {
                "context_processors": [
                    "django.template.context_processors.request",
                    "django.contrib.auth.context_processors.auth",
                    "django.contrib.messages.context_processors.messages",
                ]
            },
        }
    ],
)
django.setup()
urlpatterns = [path("", admin.site.urls)]

call_command("migrate", verbosity=0)
for login in json.loads(logins_json):
    get_user_model().objects.create_superuser(**login)
call_command("runserver", f"127.0.0.1:{port}", use_reloader=False)
