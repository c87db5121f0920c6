from tests.support.channels import channels, channels_url

__all__ = ["channels", "channels_url"]
