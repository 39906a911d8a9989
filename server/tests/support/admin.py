from django.urls import reverse

OPERATOR_PASSWORD = "correct-horse-battery"


def get_list_url(model):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")


def get_detail_url(instance):
    return f"{get_list_url(instance)}{instance.pk}/change/"


def run_action(client, action, instance, *, is_confirmed=True):
    data = {"action": action, "_selected_action": instance.pk}
    if is_confirmed:
        data["is_confirmed"] = "true"
    return client.post(get_list_url(instance), data, follow=True)
