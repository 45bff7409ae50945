from flask.cli import AppGroup

cli = AppGroup("quality")
