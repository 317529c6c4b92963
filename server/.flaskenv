FLASK_APP=dev.app
